import { transformAsync } from '@babel/core';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { extname } from 'node:path';

export const ESPEAK_PACKAGE = '@echogarden/espeak-ng-emscripten';

const SYNTAX_PLUGINS = {
  '.js': ['jsx'],
  '.ts': ['typescript'],
  '.tsx': ['typescript', 'jsx'],
};

/** Runs the Babel plugin that Metro runs, which records each worklet's closure for Reanimated. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(js|tsx?)($|\?)/, exclude: /\/\.vite\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(source, id) {
        const [filename] = id.split('?');
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: SYNTAX_PLUGINS[extname(filename)] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code, map };
      },
    },
  };
}

/** Turns the app's inline require of `packageName` into an import, since the dev server has no require. */
export function createInlineRequirePlugin(packageName) {
  const requireCall = new RegExp(`require\\(["']${packageName}["']\\)`);
  return {
    name: 'inline-require',
    apply: 'serve',
    transform: {
      filter: { id: { exclude: /\/node_modules\// }, code: requireCall },
      handler: source => ({
        code: `${source.replace(requireCall, 'requiredModule')}
import * as requiredModule from '${packageName}';`,
        map: null,
      }),
    },
  };
}

/** Emits eSpeak's voice data beside the built chunks, where eSpeak looks for it. */
export function createEspeakDataPlugin() {
  const dataPath = createRequire(import.meta.url).resolve(
    `${ESPEAK_PACKAGE}/espeak-ng.data`,
  );
  return {
    name: 'espeak-data',
    async generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: 'assets/espeak-ng.data',
        source: await readFile(dataPath),
      });
    },
  };
}
