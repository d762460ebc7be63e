const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../app/metro.config.js');

const config = getDefaultConfig(__dirname);

// Modules then run in the same order as in the production app, and the two share Metro's cache.
config.transformer = transformer;

module.exports = config;
