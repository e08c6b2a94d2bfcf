import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/__tests__/**', 'e2e/**'];

const workspace = (name, message) => ({
  regex: `^(@evenbrief/|(\\.\\./)+)${name}(/|$)`,
  message,
});
const DEV = workspace('dev', 'Only a development entry, a test or a benchmark may use dev/.');
const MOBILE = workspace('mobile', 'The phone and the server share code through core.');
const SERVER = workspace('server', 'The phone and the server share code through core.');
const ADAPTERS = { regex: '/adapters/', message: 'Only an entry point chooses an implementation.' };
const PLATFORMS = {
  regex: '^(node:|react|expo|@expo|@react-native)',
  message: 'core runs on both the phone and the server.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

/** The server's folders from the top down. Each imports only from its own layer and those below. */
const SERVER_LAYERS = [
  ['cli', 'main', 'createServer', 'createApi', 'pipeline', 'retention'],
  ['timeline', 'briefs', 'alerts', 'places', 'profiles', 'status', 'corrections'],
  ['publishing'],
  ['writing'],
  ['editing'],
  ['clusters'],
  ['feeds'],
  ['catalog', 'storage', 'models', 'http', 'jobs'],
];
const serverLayers = SERVER_LAYERS.slice(1).map((folders, depth) => {
  const above = SERVER_LAYERS.slice(0, depth + 1).flat();
  return forbidImports(
    folders.map((folder) => `server/src/${folder}/**`),
    DEV,
    MOBILE,
    {
      regex: `^(\\.\\./)+(${above.join('|')})(/|\\.ts$)`,
      message: 'That is in a higher layer of the server. See docs/architecture.md.',
    }
  );
});

export default defineConfig(
  globalIgnores(['.build', 'data', '**/.expo', '{mobile,dev}/{ios,android}', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react$', '^react-native$'],
            ['^@?\\w'],
            ['^@/'],
            ['^\\.\\./', '^\\./'],
            ['^.+\\u0000$'],
          ],
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,dev/phone}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{core,mobile,server}/**'],
    ignores: ['server/src/cli/**'],
    rules: { 'no-console': 'error' },
  },
  forbidImports(['core/**'], DEV, MOBILE, SERVER, PLATFORMS),
  forbidImports(['server/**'], DEV, MOBILE),
  serverLayers,
  forbidImports(['mobile/**'], DEV, SERVER),
  forbidImports(['mobile/{app,src}/**'], DEV, SERVER, ADAPTERS)
);
