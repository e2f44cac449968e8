import {defineConfig, transformWithOxc} from 'vite';

const extensions = ['.web.js', '.web.mjs', '.js', '.mjs', '.jsx', '.json'];

// Vite parses JSX only in .jsx files; React Native sources use .js.
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    if (!id.endsWith('.js') || id.includes('/node_modules/')) {
      return null;
    }
    return transformWithOxc(code, id, {
      lang: 'jsx',
      jsx: {runtime: 'automatic'},
    });
  },
};

// react-native-paper-dropdown imports type names at runtime, and some libraries ship JSX.
export const DEPENDENCY_OPTIONS = {
  shimMissingExports: true,
  resolve: {extensions},
  moduleTypes: {'.js': 'jsx'},
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [jsxInJsPlugin],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      ...DEPENDENCY_OPTIONS,
      moduleTypes: {
        ...DEPENDENCY_OPTIONS.moduleTypes,
        '.ttf': 'dataurl',
        '.png': 'dataurl',
      },
    },
  },
  server: {host: '127.0.0.1', port: 5199},
}));
