import assert from 'node:assert/strict';
import path from 'node:path';
import { listLinkedPackages } from './autolinking';
import { listFiles, listMatches, readText } from './project';

const MAIN_DIRECTORY = 'android/app/src/main';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'RECORD_AUDIO',
];

const PERMISSION = /<uses-permission\s+android:name="(?:[\w.]+\.)?(\w+)"/g;
const REMOVED_PERMISSION = new RegExp(
  `${PERMISSION.source}\\s+tools:node="remove"`,
  'g',
);

/** Approximates Gradle's manifest merge, which also reads the Maven dependencies. */
function listMergedPermissions(appManifest: string): string[] {
  const libraryManifests = listLinkedPackages()
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap(directory => listFiles(path.join(directory, 'src/main'), '.xml'))
    .filter(filePath => path.basename(filePath).startsWith('AndroidManifest'))
    .map(filePath => readText(filePath));
  const requested = new Set(
    listMatches([appManifest, ...libraryManifests].join('\n'), PERMISSION),
  );
  const removed = listMatches(appManifest, REMOVED_PERMISSION);
  return [...requested].filter(name => !removed.includes(name)).sort();
}

/** Returns the app's own resources as `type/name`. */
function listDefinedResources(): string[] {
  return listFiles(`${MAIN_DIRECTORY}/res`, '').flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return `${type}/${path.parse(filePath).name}`;
    }
    const values = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
    return [...values].map(([, tag, name]) => `${tag}/${name}`);
  });
}

function checkResourceReferences(): void {
  const defined = listDefinedResources();
  const missing = listFiles(MAIN_DIRECTORY, '.xml')
    .flatMap(filePath => listMatches(readText(filePath), /[">]@(\w+\/\w+)/g))
    // AppCompat defines the resources whose names start with abc_.
    .filter(name => !defined.includes(name) && !name.includes('/abc_'));
  assert.deepEqual(missing, []);
}

export function checkAndroidProject(): string {
  const manifest = readText(MAIN_DIRECTORY, 'AndroidManifest.xml');
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  for (const attribute of ['allowBackup="false"', 'dataExtractionRules=']) {
    assert(manifest.includes(attribute), `The manifest lacks ${attribute}`);
  }
  checkResourceReferences();

  const gradleScript = readText('android/app/build.gradle');
  const releaseType = /buildTypes \{.*release \{(.*)/s.exec(gradleScript);
  assert(
    releaseType && !releaseType[1].includes('signingConfigs.debug'),
    'The release build type must not use the debug key',
  );
  return `backups are off, and the permissions are ${EXPECTED_PERMISSIONS.join(
    ', ',
  )}`;
}
