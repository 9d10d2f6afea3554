import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const { PREVIEW_PORT = '5173', API_URL = 'http://127.0.0.1:4000', CONTROL_URL } = process.env;

/** React Native libraries ship their browser implementations as `.web` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet)\/.*\.js$/;
const APP_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/** Runs Reanimated's Babel plugin, which Metro applies through babel.config.js. */
function compileWorklets(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePattern },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: fileURLToPath(new URL(`../../output/vite-${PREVIEW_PORT}`, import.meta.url)),
  plugins: [compileWorklets(APP_SOURCE)],
  oxc: { jsx: { runtime: 'automatic' } },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'import.meta.env.HAS_CONTROLS': JSON.stringify(CONTROL_URL !== undefined),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [compileWorklets(WORKLET_LIBRARIES)],
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': { target: API_URL, ws: true, rewrite: (path) => path.replace(/^\/api/, '') },
      ...(CONTROL_URL && { '/control/': CONTROL_URL }),
    },
  },
});
