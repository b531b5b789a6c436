import { readFileSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.js`. The app has no such file.
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const GLOBALS = { global: 'globalThis', __DEV__: 'true', 'process.env.JEST_WORKER_ID': 'undefined' };
const ANIMATION_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom|reanimated-color-picker)\//;
const ANIMATION_IMPORT_PATTERN = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

/** Reanimated needs its Babel plugin, in its dependent libraries too. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const usesWorklets = id.includes('node_modules')
      ? ANIMATION_PACKAGE_PATTERN.test(id)
      : ANIMATION_IMPORT_PATTERN.test(code);
    if (!usesWorklets || !/\.[jt]sx?$/.test(id)) return null;
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: [...(/\.tsx?$/.test(id) ? ['typescript'] : []), ...(id.endsWith('.ts') ? [] : ['jsx'])] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result.code, map: result.map };
  },
};

/** In a library, `require('x.png')` would become a module object; `Image` needs a URL. */
const inlinePngPlugin = {
  name: 'inline-png',
  transform(code, id) {
    if (!code.includes('.png')) return null;
    return code.replace(/require\(['"](\.[^'"]+\.png)['"]\)/g, (_, file) => {
      return `"data:image/png;base64,${readFileSync(path.resolve(path.dirname(id), file), 'base64')}"`;
    });
  },
};

export default defineConfig({
  root: 'dev/preview',
  cacheDir: path.resolve(import.meta.dirname, '.cache/vite'),
  define: GLOBALS,
  plugins: [workletsPlugin],
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { extensions: EXTENSIONS, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: {
      // element-dropdown imports types as values.
      shimMissingExports: true,
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: GLOBALS },
      plugins: [inlinePngPlugin, workletsPlugin],
    },
  },
});
