const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../app/metro.config.js');

const config = getDefaultConfig(__dirname);

// So that modules run in the same order here as in the production app.
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
