const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro watches only workspaces by default, so edits to these directories would not reload.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../test'));

module.exports = config;
