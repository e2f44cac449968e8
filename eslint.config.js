const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom', 'sql.js'],
  message: 'Release code must not import development modules.',
};
const PLATFORM_IMPORTS = {
  group: ['**/platform/**'],
  message: 'Only the phone entry points import src/platform.',
};
const UI_IMPORTS = {
  regex:
    '^(react|@react|@reduxjs|formik)|/(components|hooks|navigation|screens|store|theme)/',
  message: 'This layer must not depend on React or the store.',
};
const IO_IMPORTS = {
  group: ['**/database/**', '**/services/**'],
  message: 'Reach services and queries through a store endpoint.',
};

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {'react-hooks': reactHooks},
    settings: {react: {version: 'detect'}},
    languageOptions: {
      ecmaVersion: 'latest',
      // No DOM global is declared, so no-undef rejects DOM APIs in src/.
      globals: {
        __DEV__: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: [
      '*.config.js',
      '.prettierrc.js',
      '{benchmark,scripts,test}/**/*.{js,mjs}',
    ],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: [
      'benchmark/page/*.js',
      'dev/**/*.js',
      'scripts/screenshots/*.mjs',
      'test/browser/**',
    ],
    languageOptions: {globals: globals.browser},
  },
  restrictImports(['index.js', 'src/platform/**'], [DEV_IMPORTS]),
  {
    ...restrictImports(['src/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
    ignores: ['src/platform/**'],
  },
  restrictImports(
    ['src/{components,hooks,navigation,screens}/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, IO_IMPORTS],
  ),
  restrictImports(
    ['src/{database,services}/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, UI_IMPORTS],
  ),
  restrictImports(
    ['src/{constants,domain}/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, UI_IMPORTS, IO_IMPORTS],
  ),
  restrictImports(['dev/{fakes,preview}/**'], [PLATFORM_IMPORTS]),
];
