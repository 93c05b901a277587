import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { listLinkedPackages } from './autolinking';
import { listFiles, listMatches, readText, resolvePath } from './project';

const APP_DIRECTORY = 'ios/Sayback';

/** iOS terminates the app when one of these is missing. */
const REQUIRED_KEYS = [
  'UIApplicationSceneManifest',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

function listFontNames(): string[] {
  return readdirSync(resolvePath('assets/fonts'))
    .filter(name => name.endsWith('.ttf'))
    .sort();
}

/** Returns the Podfile's deployment target, after checking it against every pod's. */
function checkPodfile(): string {
  const [version] = listMatches(
    readText('ios/Podfile'),
    /^deployment_target = '(.+)'/gm,
  );
  for (const { name, platforms } of listLinkedPackages()) {
    const podspec = platforms.ios ? readText(platforms.ios.podspecPath) : '';
    const pattern = /(?::ios(?: =>|,)|ios\.deployment_target =) ["']([\d.]+)/g;
    for (const required of listMatches(podspec, pattern)) {
      assert(
        parseFloat(required) <= parseFloat(version),
        `${name} needs iOS ${required}, but the Podfile targets ${version}`,
      );
    }
  }
  return version;
}

function checkXcodeProject(iosVersion: string): number {
  const project = XcodeProject.open(
    resolvePath('ios/Sayback.xcodeproj/project.pbxproj'),
  );
  const target = project.rootObject.getMainAppTarget('ios');
  assert(target, 'The Xcode project has no app target');
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  for (const { props } of buildConfigurations) {
    assert.equal(
      String(props.buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
      iosVersion,
    );
  }

  const filePaths = [
    target.getSourcesBuildPhase(),
    target.getResourcesBuildPhase(),
  ]
    .flatMap(phase => phase.props.files)
    .map(file => file.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => reference.getRealPath());
  assert.deepEqual(
    filePaths.filter(filePath => !existsSync(filePath)),
    [],
  );
  const fileNames = filePaths.map(filePath => path.basename(filePath));
  for (const name of [...listFontNames(), 'PrivacyInfo.xcprivacy']) {
    assert(fileNames.includes(name), `The app target does not bundle ${name}`);
  }
  return filePaths.length;
}

function checkPlists(): void {
  const info = plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
  for (const key of REQUIRED_KEYS) {
    assert(info[key], `Info.plist lacks ${key}`);
  }
  assert.deepEqual([...info.UIAppFonts].sort(), listFontNames());

  const privacy = plist.parse(readText(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}

function checkAssetCatalog(): void {
  for (const contentsPath of listFiles(APP_DIRECTORY, 'Contents.json')) {
    for (const { filename } of JSON.parse(readText(contentsPath)).images ??
      []) {
      assert(
        filename && existsSync(path.join(path.dirname(contentsPath), filename)),
        `${contentsPath} lists a missing image (${filename})`,
      );
    }
  }
}

export function checkIosProject(): string {
  const iosVersion = checkPodfile();
  const fileCount = checkXcodeProject(iosVersion);
  checkPlists();
  checkAssetCatalog();
  return `iOS ${iosVersion}, ${fileCount} target files, plists and images are consistent`;
}
