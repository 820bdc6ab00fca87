const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro watches only workspaces by default, so edits to these directories would not reload.
for (const directory of ['assets', 'src', 'test']) {
  config.watchFolders.push(path.join(__dirname, '..', directory));
}

module.exports = config;
