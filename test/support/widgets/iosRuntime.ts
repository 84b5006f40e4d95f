import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const PROJECT_ROOT = path.join(__dirname, '../../..');
const LIBRARY_ROOT = path.join(PROJECT_ROOT, 'node_modules/expo-widgets');

/** Builds the script that the widget extension runs, once per library version. */
function readRuntimeScript() {
  const versions = ['expo-widgets', '@expo/ui'].map(
    (name) => jest.requireActual(`${name}/package.json`).version,
  );
  const bundlePath = path.join(
    PROJECT_ROOT,
    `node_modules/.cache/expo-widgets-${versions.join('-')}.js`,
  );
  if (!existsSync(bundlePath)) {
    // Jest workers can build at the same time, so each writes its own file and renames it.
    const temporaryPath = `${bundlePath}.${process.pid}`;
    mkdirSync(path.dirname(bundlePath), { recursive: true });
    execFileSync(
      process.execPath,
      [
        path.join(LIBRARY_ROOT, 'scripts/build-bundle.mjs'),
        PROJECT_ROOT,
        '--bundle-output',
        temporaryPath,
      ],
      { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' }, stdio: 'pipe' },
    );
    renameSync(temporaryPath, bundlePath);
  }
  return readFileSync(bundlePath, 'utf8');
}

let context: vm.Context | undefined;

/** Calls the library's runtime in a bare context, as WidgetsJSRuntime.swift does. */
export function callWidgetRuntime(
  functionName: '__expoWidgetRender' | '__expoWidgetHandlePress',
  { layout, props, environment, nowMs },
) {
  if (!context) {
    context = vm.createContext({});
    vm.runInContext(readRuntimeScript(), context);
    vm.runInContext('Date.now = () => nowMs', context);
  }
  if (context.layoutSource !== layout) {
    context.layoutSource = layout;
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
  }
  context.nowMs = nowMs;
  return context[functionName](props, environment);
}
