// Fails if a bundle of `npm run export:native` has a module that is not production code.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|test)\/|^\/src\/.*\.test\.|\/node_modules\/react-native-web\//;

for (const platform of ['android', 'ios']) {
  const directory = path.join(EXPORT_DIRECTORY, platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

  assert.ok(sources.includes('/index.ts'), `The ${platform} source map lacks /index.ts, expected root-relative paths`);
  assert.equal(forbiddenSources.length, 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, all production code`);
}
