const { withDangerousMod } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const BUNDLE_DECLARATION = 'struct ExportWidgets0: WidgetBundle {';

/**
 * Adds ReminderObserver.swift to the entry file of the widget extension, and starts it there.
 * Mods run in reverse order, so app.json lists this before expo-widgets, which writes that file.
 */
module.exports = function withReminderObserver(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const entryPath = path.join(platformProjectRoot, 'ExpoWidgetsTarget/index.swift');
      const entrySource = await readFile(entryPath, 'utf8');
      if (!entrySource.includes(BUNDLE_DECLARATION)) {
        throw new Error(`${entryPath} does not contain "${BUNDLE_DECLARATION}"`);
      }
      const observerSource = await readFile(path.join(__dirname, 'ReminderObserver.swift'), 'utf8');
      const startingSource = entrySource.replace(
        BUNDLE_DECLARATION,
        `${BUNDLE_DECLARATION}\n  init() { ReminderObserver.start() }\n`,
      );
      await writeFile(entryPath, `${startingSource}\n\n${observerSource}`);
      return modConfig;
    },
  ]);
};
