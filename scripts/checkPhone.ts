import { checkAndroidProject } from './phone/androidProject';
import { checkAutolinking } from './phone/autolinking';
import { checkReleaseBundle } from './phone/bundle';
import { checkCodegenSignatures } from './phone/codegen';
import { checkIosProject } from './phone/iosProject';
import { checkNativeSyntax } from './phone/syntax';

/** Each check throws on a fault, and otherwise returns a summary. */
const CHECKS: Record<string, () => string> = {
  autolinking: checkAutolinking,
  codegen: checkCodegenSignatures,
  syntax: checkNativeSyntax,
  'ios-project': checkIosProject,
  'android-project': checkAndroidProject,
  'ios-bundle': () => checkReleaseBundle('ios'),
  'android-bundle': () => checkReleaseBundle('android'),
};

function runCheck(name: string): void {
  try {
    if (!Object.hasOwn(CHECKS, name)) {
      throw new Error(`Expected one of: ${Object.keys(CHECKS).join(', ')}`);
    }
    console.log(`PASS ${name}: ${CHECKS[name]()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

const requestedNames = process.argv.slice(2);
const names = requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS);
names.forEach(runCheck);
