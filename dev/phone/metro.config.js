const { createMetroConfig } = require('../common/metroConfig');

module.exports = createMetroConfig(__dirname);
