const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
