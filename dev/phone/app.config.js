// Expo compiles a TypeScript config file, but not the TypeScript files that it imports.
require('tsx/cjs');

module.exports = require('../../app.config').default;
