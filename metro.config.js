const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** These load what they import at once, or the tap that first opens a screen would pay for it. */
const EAGER_FOLDERS = ['app', 'components'];

const filesIn = (folder) =>
  readdirSync(join(__dirname, folder), { recursive: true }).map((file) =>
    join(__dirname, folder, file),
  );

const config = getDefaultConfig(__dirname);

// With inline requires a module runs when it is first used, and much of each library never is.
config.transformer.getTransformOptions = async () => {
  const blockList = Object.fromEntries(EAGER_FOLDERS.flatMap(filesIn).map((file) => [file, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

module.exports = config;
