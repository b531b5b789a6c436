// Writes the licence of each npm package in the release bundle. Run `npm run bundle:android` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_MAP_PATH = 'build/android/index.android.bundle.map';
const OUTPUT_PATH = 'src/assets/data/libraryLicenses.txt';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function describePackage(directory: string): string {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFile = readdirSync(directory).find(fileName => /^licen[cs]e/i.test(fileName));
  const licenseText = licenseFile ? readFileSync(path.join(directory, licenseFile), 'utf8') : `${license} licence`;
  return `— ${name} —\n\n${licenseText.replaceAll('\r', '').trim()}\n`;
}

const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
const directories = new Set(sources.flatMap(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []));
writeFileSync(OUTPUT_PATH, [...directories].sort().map(describePackage).join('\n'));
