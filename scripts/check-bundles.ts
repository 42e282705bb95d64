// Exports the iOS and Android release bundles, and checks their modules through the source maps.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { PROJECT_ROOT, runExpo } from './expo-cli';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/native');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/(dev|test|e2e|benchmarks|scripts)\/|^\/src\/.*\.test\.tsx?$/;

// Hermes ships no compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** Returns paths from the project root, such as `/src/Root.tsx`. */
function listModulePaths(platform: string): string[] {
  const readJson = (name: string) =>
    JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8'));
  const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
  return readJson(`${bundlePath}.map`).sources;
}

before(() => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArgs = canCompileBytecode ? [] : ['--no-bytecode'];
  runExpo(
    ['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    PROJECT_ROOT,
  );
});

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    test('contains the device adapters', () => {
      assert.ok(listModulePaths(platform).includes('/src/lib/adapters/index.ts'));
    });

    test('contains no development or test code', () => {
      const developmentModules = listModulePaths(platform).filter((modulePath) =>
        DEVELOPMENT_MODULE.test(modulePath),
      );

      assert.deepEqual(developmentModules, []);
    });
  });
}
