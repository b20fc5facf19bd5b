import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/** Libraries ship their browser code as .web.js files, so that extension comes first. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\.tsx?$/;

/** Runs the Babel plugin that Reanimated needs, as Metro does for the phone. */
function createWorkletsPlugin(filePattern: RegExp, codePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePattern, code: codePattern },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_ROOT,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const libraryWorkletsPlugin = createWorkletsPlugin(WORKLET_LIBRARY_PATTERN, /worklet|reanimated/);

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    publicDir: path.join(PROJECT_ROOT, 'assets'),

    define,
    plugins: [
      createWorkletsPlugin(APP_SOURCE_PATTERN, /react-native-reanimated/),
      libraryWorkletsPlugin,
    ],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [libraryWorkletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
  };
});
