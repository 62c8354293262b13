const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) => path.join(__dirname, '..', directory));
// On two cores, Metro's default is one worker, which leaves a core idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
