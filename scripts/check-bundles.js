// Checks the result of `expo export --source-maps`: no development code, and the bytecode's size.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_MB = 6.2;
// Source maps name each module by its path from the project root.
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e)\/|^\/src\/.*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform}: ${bundlePath}.map does not list the entry ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(
    `${platform}: ${sources.length} modules, ${developmentSources.length} of development`,
  );
  if (developmentSources.length > 0) reportFailure(developmentSources.join('\n'));
}

function checkBytecodeSize(platform, bundlePath) {
  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB) reportFailure(`${platform}: the limit is ${MAX_BYTECODE_MB} MB`);
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  if (bundlePath.endsWith('.hbc')) checkBytecodeSize(platform, bundlePath);
}
