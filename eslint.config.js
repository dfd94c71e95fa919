const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

// Node has these, so Jest would hide the crash on Hermes.
const MISSING_INTL_APIS = ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'];

/** Each directory of src/ may import itself and what it lists here. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  i18n: ['domain', 'services/types.ts'],
  persistence: ['domain', 'services/types.ts'],
  store: ['persistence', 'domain', 'i18n', 'services/types.ts'],
  hooks: ['store', 'domain', 'i18n', 'services/types.ts'],
  components: ['theme', 'domain'],
  services: ['domain', 'components'],
  screens: ['hooks', 'components', 'theme', 'i18n', 'domain', 'navigation/routes.ts'],
  navigation: ['screens', 'hooks', 'components', 'theme', 'domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths],
  })),
  { target: './App.tsx', from: './src/services/adapters' },
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
];

const colorLiteralBan = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Define colours in src/theme.',
};
const uiTextBan = {
  selector: 'JSXText[value=/\\S/]',
  message: 'Define UI text in src/i18n.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/build', 'android', 'ios', 'test-results', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-imports': [
        'error',
        'expo/fetch',
        'date-fns',
        'date-fns/locale',
        '@expo/vector-icons',
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property })),
        ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
        { property: 'toSorted' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', colorLiteralBan, uiTextBan] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: ['date-fns'], patterns: ['react*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter.',
        },
      ],
    },
  },
]);
