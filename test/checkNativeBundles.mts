// Compiles the shipped entry to Hermes bytecode, and fails if it contains development code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\/|\.test\.tsx?$/;

function readOutputJson(fileName: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readOutputJson(`${bundle}.map`).sources;
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode: ${bundle}`);
  // `DEVELOPMENT_SOURCE_PATTERN` would match nothing if the format of the paths changed.
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
