module.exports = require('./create-metro-config')(__dirname);
