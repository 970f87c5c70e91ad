import { join } from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const API_ORIGIN = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
// `.web.js` selects the web ports that dependencies ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

// React Native source has JSX in .js files, which Vite does not expect.
const jsxPlugin = {
  enforce: 'pre',
  name: 'jsx-in-js',
  transform: {
    filter: { id: { exclude: /node_modules/, include: /\.js$/ } },
    handler: (code, id) => transformWithOxc(code, id, { jsx: { runtime: 'automatic' }, lang: 'jsx' }),
  },
};

/** The configuration shared by the clinician view and the dev preview. */
export function createViteConfig({ name, port, root }) {
  return defineConfig(({ mode }) => ({
    build: {
      chunkSizeWarningLimit: 2_500,
      emptyOutDir: true,
      outDir: join(PROJECT_DIRECTORY, 'build', name),
      rolldownOptions: { checks: { moduleLevelDirective: false }, moduleTypes: MODULE_TYPES },
    },
    cacheDir: join(PROJECT_DIRECTORY, 'node_modules/.vite', name),
    clearScreen: false,
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
    },
    plugins: [jsxPlugin],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    root,
    server: { port, proxy: { '/api/v1': { target: API_ORIGIN, ws: true } }, strictPort: true },
  }));
}

export default createViteConfig({ name: 'web', port: 5173, root: import.meta.dirname });
