// babel-jest with a cache key that has no absolute path. Transforming React Native takes over a minute, and the
// default key repeats that for every checkout and after every edit of jest.config.js.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const TOOLCHAIN_FILES = ['babel.config.js', 'package-lock.json', 'test/jest/transformer.js'];

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const toolchainHash = hashValues(TOOLCHAIN_FILES.map((file) => readFileSync(path.join(ROOT_DIRECTORY, file))));

exports.createTransformer = ({ platform }) => ({
  canInstrument: true,
  process: babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } }).process,
  getCacheKey: (source, sourcePath, { instrument }) =>
    hashValues([toolchainHash, platform, instrument, path.relative(ROOT_DIRECTORY, sourcePath), source]),
});
