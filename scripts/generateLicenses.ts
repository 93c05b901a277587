import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
// Fonts, data, and the native libraries inside react-native-audio-api and react-native-zip-archive.
import notices from '../assets/licenses/notices.json';

// Writes the data of the Licenses screen. Run it after changing a dependency.

const LICENSE_DIRECTORY = 'assets/licenses';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

/** Licenses that do not require a copy of their text. */
const NO_NOTICE_LICENSES = ['WTFPL'];

/** Babel's helpers are in the bundle, although the package is a development dependency. */
const EXTRA_PACKAGE_NAMES = ['@babel/runtime'];

/** Build tools and types that packages list as dependencies, but that are not in the app. */
const UNSHIPPED_PATTERN =
  /^(@babel\/|@types\/|@jridgewell\/|babel-plugin-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|convert-source-map|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$)/;

interface Manifest {
  name: string;
  private?: boolean;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface License {
  name: string;
  license: string;
  text: string;
}

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readText(directory, 'package.json'));
}

/** Follows Node's lookup. require.resolve fails on packages that do not export package.json. */
function findPackageDirectory(name: string, startDirectory: string): string {
  const directory = path.join(startDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (startDirectory === '.') {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, path.dirname(startDirectory));
}

function listShippedDirectories(): string[] {
  const directories = new Set([
    '.',
    ...EXTRA_PACKAGE_NAMES.map(name => findPackageDirectory(name, '.')),
  ]);
  // Iterating a Set also visits the elements that are added meanwhile.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !UNSHIPPED_PATTERN.test(name))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].filter(directory => !readManifest(directory).private);
}

/** A package without a license file gets the standard text of the license that it declares. */
function readPackageLicense(directory: string): License {
  const { name, license, author } = readManifest(directory);
  const fileName = readdirSync(directory).find(candidate =>
    LICENSE_FILE_PATTERN.test(candidate),
  );
  if (fileName) {
    return { name, license, text: readText(directory, fileName) };
  }
  const authorName = typeof author === 'string' ? author : author?.name;
  const holder = authorName?.replace(/\s*[<(].*/, '') ?? `the ${name} authors`;
  const standardText = NO_NOTICE_LICENSES.includes(license)
    ? `Released under the ${license}.`
    : readText(LICENSE_DIRECTORY, 'texts', `${license}.txt`);
  return { name, license, text: `Copyright (c) ${holder}\n\n${standardText}` };
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const packageLicenses = new Map(
  listShippedDirectories()
    .map(readPackageLicense)
    .map(license => [license.name, license]),
);
const licenses: License[] = [
  ...notices.map(({ name, license, notice, textPath }) => ({
    name,
    license,
    text: `${notice}\n\n${readText(LICENSE_DIRECTORY, textPath)}`,
  })),
  ...[...packageLicenses.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
];

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [
  ...new Set(licenses.flatMap(({ text }) => splitParagraphs(text))),
];
const entries = licenses.map(({ name, license, text }) => ({
  name,
  license,
  paragraphIndexes: splitParagraphs(text).map(paragraph =>
    paragraphs.indexOf(paragraph),
  ),
}));

const outputPath = path.join(LICENSE_DIRECTORY, 'licenses.json');
writeFileSync(outputPath, JSON.stringify({ entries, paragraphs }));
execFileSync('npx', ['prettier', '--write', outputPath]);
