const { getDefaultConfig } = require('expo/metro-config');

const release = require('../mobile/metro.config.js');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
