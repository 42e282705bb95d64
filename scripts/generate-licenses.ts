// Writes the notices that the licences page shows: one for each direct dependency, each package in
// the phone bundles, and the bundled font. Run it from the repository root after a dependency changes.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Notice = { name: string; license: string; text: string };

const OUTPUT_PATH = 'src/screens/about/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dayleaf-licenses-'));
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  try {
    execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', ...options]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => readJson(path.join(outputDirectory, name)).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Joins hard-wrapped lines, so that each paragraph wraps at the width of the screen. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function readNotice(directory: string): Notice {
  const { name, license, author, repository } = readJson(path.join(directory, 'package.json'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => readLicenseText(path.join(directory, fileName)));
  // A package without a licence file is credited with what its manifest states.
  const credits = [license, author?.name ?? author, repository?.url ?? repository].filter(Boolean);
  return { name, license, text: (texts.length > 0 ? texts : credits).join('\n\n') };
}

const directories = new Set([
  ...Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}`),
  ...listBundledSources().flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
]);
const notices = [
  { name: 'Pretendard JP', license: 'OFL-1.1', text: readLicenseText('assets/fonts/LICENSE.txt') },
  ...[...directories].map(readNotice),
];
const uniqueNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()];
uniqueNotices.sort((first, second) => first.name.localeCompare(second.name, 'en'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(uniqueNotices, null, 2)}\n`);
console.log(`Wrote ${uniqueNotices.length} notices to ${OUTPUT_PATH}.`);
