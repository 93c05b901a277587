import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import {
  listFiles,
  listMatches,
  MODULE_DIRECTORY,
  OUTPUT_DIRECTORY,
  readText,
  resolvePath,
  runReactNative,
} from './project';

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

/** Every module may override these, so no spec declares them. */
const OBJC_MODULE_METHODS = /\)(getTurboModule|methodQueue)/;
const KOTLIN_MODULE_METHOD = 'invalidate()';

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

/** Returns signatures such as `(void)run:(NSString*)pathresolve:(…)resolve`. */
function listObjcMethods(source: string): string[] {
  return listMatches(source, /^- ([^;{]+)/gm)
    .map(removeWhitespace)
    .filter(signature => !OBJC_MODULE_METHODS.test(signature))
    .sort();
}

/** Returns the selectors that `source` sends to the Swift class. */
function listForwardedSelectors(source: string, className: string): string[] {
  const calls = new RegExp(`\\[${className} ([^\\]]+)\\]`, 'g');
  return listMatches(source, calls)
    .map(call => call.match(/\w+:/g)?.join('') ?? call)
    .sort();
}

function checkIosModules(): number {
  const { name, ios } = JSON.parse(
    readText(MODULE_DIRECTORY, 'package.json'),
  ).codegenConfig;
  const header = readText(
    listFiles(CODEGEN_DIRECTORY, `ReactCodegen/${name}/${name}.h`)[0],
  );
  const protocols = [
    ...header.matchAll(/@protocol Native(\w+)Spec (.*?)@end/gs),
  ];
  const expectedProviders: Record<string, string> = {};

  for (const [, swiftClass, protocol] of protocols) {
    const objcClass = `${swiftClass}Module`;
    const source = readText(MODULE_DIRECTORY, 'ios', `${objcClass}.mm`);
    const spec = readText(MODULE_DIRECTORY, 'src', `Native${swiftClass}.ts`);
    const [moduleName] = listMatches(spec, /<Spec>\(\s*'(\w+)'/g);
    expectedProviders[moduleName] = objcClass;
    for (const expected of [
      `@interface ${objcClass} : NSObject <Native${swiftClass}Spec>`,
      `return @"${moduleName}";`,
      `Native${swiftClass}SpecJSI>(params)`,
    ]) {
      assert(source.includes(expected), `${objcClass}.mm lacks: ${expected}`);
    }
    assert.deepEqual(listObjcMethods(source), listObjcMethods(protocol));

    const swift = readText(MODULE_DIRECTORY, 'ios', `${swiftClass}.swift`);
    assert.deepEqual(
      listForwardedSelectors(source, swiftClass),
      listMatches(swift, /@objc\(([\w:]+)\)\s+public static func/g).sort(),
    );
  }
  assert.deepEqual(ios.modulesProvider, expectedProviders);
  return protocols.length;
}

/** Rewrites `run(double rate)` as `run(rate:Double)`. */
function toKotlinSignature(javaSignature: string): string {
  return removeWhitespace(
    javaSignature.replace(
      /(\w)(\w*) (\w+)/g,
      (_, initial, rest, name) => `${name}:${initial.toUpperCase()}${rest}`,
    ),
  );
}

function checkAndroidModules(): number {
  const [packagePath] = listFiles(
    `${MODULE_DIRECTORY}/android/src`,
    'Package.kt',
  );
  const specPaths = listFiles(CODEGEN_DIRECTORY, 'Spec.java');

  for (const specPath of specPaths) {
    const specClass = path.basename(specPath, '.java');
    const moduleClass = specClass.replace(/^Native(\w+)Spec$/, '$1Module');
    const source = readText(path.dirname(packagePath), `${moduleClass}.kt`);
    assert(
      source.includes(`${specClass}(reactContext)`),
      `${moduleClass} does not extend ${specClass}`,
    );
    assert(
      readText(packagePath).includes(`${specClass}.NAME to ::${moduleClass}`),
      `${path.basename(packagePath)} does not register ${moduleClass}`,
    );
    // The indentation of two spaces selects the module's own methods.
    const actual = listMatches(source, /^ {2}override fun (\w+\([^)]*\))/gm)
      .map(signature => removeWhitespace(signature).replace(',)', ')'))
      .filter(signature => signature !== KOTLIN_MODULE_METHOD);
    const expected = listMatches(
      readText(specPath),
      /public abstract void (.+);/g,
    ).map(toKotlinSignature);
    assert.deepEqual(actual.sort(), expected.sort());
  }
  return specPaths.length;
}

export function checkCodegenSignatures(): string {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNative([
    'codegen',
    `--path=${resolvePath(MODULE_DIRECTORY)}`,
    `--outputPath=${CODEGEN_DIRECTORY}`,
    '--source=library',
  ]);
  const iosCount = checkIosModules();
  const androidCount = checkAndroidModules();
  assert(iosCount > 0 && androidCount > 0, 'Codegen generated no module');
  return `${iosCount} iOS and ${androidCount} Android modules match their specs`;
}
