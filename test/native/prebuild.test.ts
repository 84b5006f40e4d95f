import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';
const IOS_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_LIBRARY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

let outputDirectory: string;

function readFile(name: string) {
  return readFileSync(path.join(outputDirectory, name), 'utf8');
}

function runExpoCommand(script: string, ...args: string[]) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/expo/bin', script), ...args],
    {
      cwd: outputDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoCommand('cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('iOS', () => {
  test('the project has the widget extension target', () => {
    const project = readFile('ios/Brimful.xcodeproj/project.pbxproj');
    expect(project).toContain('"com.apple.product-type.app-extension"');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.brimful\.widgets/);
  });

  test.each(['ios/Brimful/Brimful.entitlements', `${IOS_TARGET}/ExpoWidgetsTarget.entitlements`])(
    '%s has the App Group',
    (name) => expect(readFile(name)).toContain('<string>group.app.brimful</string>'),
  );

  test('the app has no push entitlement', () => {
    expect(readFile('ios/Brimful/Brimful.entitlements')).not.toContain('aps-environment');
  });

  test('the widget is small or medium, and sets its own margins', () => {
    expect(readFile(`${IOS_TARGET}/WaterWidget.swift`)).toMatch(
      /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)\s+\.contentMarginsDisabled\(\)/,
    );
  });

  test('the extension starts the reminder observer', () => {
    expect(readFile(`${IOS_TARGET}/index.swift`)).toMatch(
      /@main\s+struct ExportWidgets0: WidgetBundle {\s+init\(\) { ReminderObserver\.start\(\) }.*enum ReminderObserver/s,
    );
  });

  test.each([
    ['WidgetsModule.swift', '"onExpoWidgetsUserInteraction"'],
    ['WidgetsStorage.swift', 'public static func getArray(forKey key: String) -> [Any]?'],
    ['Widgets/AppIntent.swift', '"__expo_widgets_\\(source)_timeline"'],
  ])('%s of expo-widgets has %s, which the observer uses', (name, symbol) => {
    expect(readFile(`node_modules/expo-widgets/ios/${name}`)).toContain(symbol);
  });
});

describe('Android', () => {
  test('the manifest declares the widget receiver', () => {
    expect(readFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      '<receiver android:name=".widget.WaterWidget" android:exported="false"',
    );
  });

  test.each([
    'android:resizeMode="horizontal|vertical"',
    'android:updatePeriodMillis="1800000"',
    'android:previewImage="@drawable/waterwidget_preview"',
    'android:description="@string/widget_waterwidget_description"',
  ])('the widget provider has %s', (attribute) => {
    expect(readFile(`${ANDROID_MAIN}/res/xml/widgetprovider_waterwidget.xml`)).toContain(attribute);
  });

  test.each([
    'java/app/brimful/widget/WaterWidget.java',
    'res/drawable/waterwidget_preview.png',
    'assets/fonts/Nunito_600SemiBold.ttf',
    'assets/fonts/Nunito_800ExtraBold.ttf',
    'assets/fonts/Nunito_900Black.ttf',
  ])('%s exists', (name) => {
    expect(existsSync(path.join(outputDirectory, ANDROID_MAIN, name))).toBe(true);
  });

  test('only release builds lose INTERNET', () => {
    const permission = 'android:name="android.permission.INTERNET"';
    expect(readFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(`${permission}/>`);
    expect(readFile('android/app/src/release/AndroidManifest.xml')).toContain(
      `${permission} tools:node="remove"`,
    );
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    '%s is removed',
    (name) => {
      expect(readFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toMatch(
        new RegExp(`permission\\.${name}"[^>]*tools:node="remove"`),
      );
    },
  );

  test('cloud backup is off', () => {
    expect(readFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      'android:allowBackup="false"',
    );
  });

  test('expo-widgets is not linked', () => {
    const { modules } = JSON.parse(
      runExpoCommand('autolinking', 'resolve', '--platform', 'android', '--json'),
    );
    const packageNames = modules.map(({ packageName }) => packageName);
    expect(packageNames).toContain('expo-notifications');
    expect(packageNames).not.toContain('expo-widgets');
  });

  test.each([
    ['RNWidget.java', 'clickableView.getId()).hashCode()'],
    ['RNWidgetProvider.java', 'putString("clickId"'],
  ])('the click patch is applied to %s', (name, code) => {
    expect(readFile(`${ANDROID_LIBRARY}/${name}`)).toContain(code);
  });
});
