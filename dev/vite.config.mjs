import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import {
  createEspeakDataPlugin,
  createInlineRequirePlugin,
  createWorkletsPlugin,
  ESPEAK_PACKAGE,
} from './vitePlugins.mjs';

const PRONUNCIATIONS_PACKAGE = 'cmu-pronouncing-dictionary';

// The app has no .web files; its libraries do.
const baseExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...baseExtensions.map(extension => `.web${extension}`),
  ...baseExtensions,
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    createWorkletsPlugin(),
    createInlineRequirePlugin(PRONUNCIATIONS_PACKAGE),
    createEspeakDataPlugin(),
    react(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    include: [PRONUNCIATIONS_PACKAGE],
    // eSpeak loads its data from beside its own module.
    exclude: [ESPEAK_PACKAGE],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1' },
}));
