const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config of the dev entry in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The app's source is at the repository root, which is not one of the workspaces.
  config.watchFolders = [path.resolve(projectRoot, '../..')];
  return config;
}

module.exports = { createMetroConfig };
