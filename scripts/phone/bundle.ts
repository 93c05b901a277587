import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import prettyBytes from 'pretty-bytes';
import {
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  readText,
  resolvePath,
  runCommand,
  runReactNative,
} from './project';

const APP_SOURCE = /^(index\.js|App\.tsx|[^/]+\.json|(src|modules|assets)\/)/;
const TEST_SOURCE = /\.test\.tsx?$/;

/** Listed as a development dependency, but Babel's output imports it. */
const BABEL_RUNTIME = '@babel/runtime';

/** Returns the bundled files as paths from the project root. */
function listSources(sourceMapPath: string): string[] {
  const sources: string[] = JSON.parse(readText(sourceMapPath)).sources;
  return (
    sources
      // Metro's generated prelude has a name, not a path.
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative(PROJECT_ROOT, source))
  );
}

function listDevelopmentSources(sources: string[]): string[] {
  const { packages } = JSON.parse(readText('package-lock.json'));
  const { devDependencies } = packages[''];
  return sources.filter(source => {
    const match = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source);
    if (!match) {
      return !APP_SOURCE.test(source) || TEST_SOURCE.test(source);
    }
    const [packagePath, packageName] = match;
    return (
      packageName !== BABEL_RUNTIME &&
      (packages[packagePath]?.dev || packageName in devDependencies)
    );
  });
}

function compileBytecode(bundlePath: string): number {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    resolvePath(
      'node_modules/hermes-compiler/hermesc',
      binaryDirectory,
      'hermesc',
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return statSync(bytecodePath).size;
}

export function checkReleaseBundle(platform: 'ios' | 'android'): string {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(directory, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The Xcode and Gradle builds leave minifying to Hermes too.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  const sources = listSources(sourceMapPath);
  assert(sources.includes('index.js'), 'The source map lacks index.js');
  assert.deepEqual(listDevelopmentSources(sources), []);
  const size = prettyBytes(compileBytecode(bundlePath));
  return `${sources.length} modules, none for development only, ${size} of Hermes bytecode`;
}
