// Checks the output of `expo export` in dist/: shipped code only, and the Android size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_ANDROID_BYTES = 7_100_000;

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
const { fileMetadata } = readJson('metadata.json');

function measureExportSize(platform) {
  const { bundle, assets } = fileMetadata[platform];
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...paths].reduce((byteCount, path) => byteCount + statSync(`dist/${path}`).size, 0);
}

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    projectSources.some((source) => source.endsWith('src/native/createNativeServices.ts')),
    `the ${platform} bundle must contain the native services`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source)),
    [],
    `the ${platform} bundle must contain no module from dev/ or test/`,
  );
  console.log(
    `${platform}: ${(measureExportSize(platform) / 1e6).toFixed(2)} MB of bytecode and assets`,
  );
}

assert.ok(
  measureExportSize('android') <= MAX_ANDROID_BYTES,
  `the Android export must be at most ${MAX_ANDROID_BYTES} bytes`,
);
