import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { createLibraryFilePlugin } from '../libraryFile/libraryFilePlugin.mjs';

const DEFAULT_PORT = 5173;
const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

// React Native libraries publish their browser builds as `.web.js` files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

const define = { global: 'globalThis', __DEV__: 'true', 'process.env.JEST_WORKER_ID': 'undefined' };

/** Reanimated finds a worklet's dependencies through this Babel plugin, in the browser too. */
function createWorkletsPlugin(idFilter) {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: idFilter, code: WORKLET_PATTERN },
      async handler(source, id) {
        const { code, map } = await transformAsync(source, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code, map };
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  define,
  plugins: [
    createWorkletsPlugin({ include: /\.jsx?$/, exclude: /node_modules/ }),
    createLibraryFilePlugin(process.env.LIBRARY_FILE),
  ],
  resolve: {
    extensions,
    alias: {
      'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
      'react-native': 'react-native-web',
    },
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      transform: { define },
      plugins: [
        createWorkletsPlugin(
          /node_modules\/(react-native-reanimated|@gorhom|@shopify\/react-native-skia).*\.js$/,
        ),
      ],
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    strictPort: 'PORT' in process.env,
  },
});
