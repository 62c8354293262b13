const { expo } = require('../app.json');

// Expo resolves asset paths against the project root, which is this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
