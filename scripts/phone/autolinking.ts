import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readText, resolvePath, runReactNative } from './project';

export interface LinkedPackage {
  name: string;
  platforms: {
    ios: { podspecPath: string } | null;
    android: { sourceDir: string } | null;
  };
}

export function listLinkedPackages(): LinkedPackage[] {
  return Object.values(JSON.parse(runReactNative(['config'])).dependencies);
}

export function checkAutolinking(): string {
  const linkedPackages = listLinkedPackages();
  const { dependencies } = JSON.parse(readText('package.json'));
  const nativeNames = Object.keys(dependencies).filter(name =>
    ['android', 'ios'].some(platform =>
      existsSync(resolvePath('node_modules', name, platform)),
    ),
  );
  const linkedNames = linkedPackages
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  assert.deepEqual(linkedNames.sort(), nativeNames.sort());
  return `${linkedNames.length} native packages link on both platforms`;
}
