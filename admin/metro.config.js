const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The kit's source is at the repository root, which is not one of the workspaces.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
