const path = require('node:path');

const config = require('../create-metro-config')(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
