const js = require('@eslint/js');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const path = require('node:path');
const typescript = require('typescript-eslint');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const APP = './apps/mobile';

/** For each directory of `src/`, the other directories of `src/` that it may import. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'ui', 'stores', 'audio', 'services', 'theme', 'i18n', 'motion'],
  components: ['ui', 'stores', 'audio', 'services', 'theme', 'i18n', 'motion'],
  ui: ['theme', 'i18n', 'motion'],
  stores: ['audio', 'services'],
  audio: ['services'],
  platform: ['services'],
  services: [],
  theme: [],
  i18n: [],
  motion: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const listLayersExcept = (allowedLayers) =>
  LAYERS.filter((layer) => !allowedLayers.includes(layer)).map((layer) => `${APP}/src/${layer}`);

const zones = [
  ...LAYERS.map((layer) => ({
    target: `${APP}/src/${layer}`,
    from: listLayersExcept([layer, ...ALLOWED_IMPORTS[layer]]),
  })),
  { target: `${APP}/app`, from: listLayersExcept(['screens']) },
  { target: `${APP}/src`, from: `${APP}/app` },
  { target: `${APP}/src/App.tsx`, from: `${APP}/src/platform` },
  {
    target: [`${APP}/app`, `${APP}/src`, `${APP}/index.tsx`],
    from: [`${APP}/dev`, `${APP}/test`],
  },
  { target: './packages', from: './apps' },
  { target: './packages/quran/src', from: ['./packages/content', './packages/config'] },
  { target: './packages/content/src', from: './packages/content/scripts' },
];

const TEST_FILES = ['**/*.test.*', '**/test/**', 'e2e/**'];

module.exports = typescript.config(
  { ignores: ['**/{dist,generated,.expo,.turbo,test-results}/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      // Metro evaluates a required JSON module on first use, which keeps content out of start-up.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$', '/generated/'] }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: path.join(ROOT_DIRECTORY, APP, 'tsconfig.json'),
        }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: ROOT_DIRECTORY, zones }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    rules: { 'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true } }] },
  },
  {
    files: ['packages/{quran,content}/**/*.ts', 'apps/mobile/src/audio/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
);
