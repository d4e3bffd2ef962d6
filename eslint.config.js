const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'redux'],
  ['services'],
  ['theme', 'i18n'],
];

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'self',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'alert',
  'confirm',
  'crypto',
  'matchMedia',
  'MessageEvent',
  'BroadcastChannel',
  'DOMParser',
  'ResizeObserver',
];

const SHIPPED_IMPORT_PATTERNS = [
  {
    regex: '^\\.{1,2}/(.*/)?(dev|test|e2e)/',
    message: 'Shipped code must not import dev or test code.',
  },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'Import single modules: the whole package enlarges the bundle.',
  },
];

const COLOR_LITERAL = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i], TemplateElement[value.raw=/(rgb|hsl)a?\\(/], Property[key.name=/.Color$/] > Literal[value=/^(white|black|gr[ae]y|red|green|blue)$/]',
  message: 'Color literals belong in src/theme.',
};

const RESTRICTED_SYNTAX = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
    message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: "MemberExpression[property.name='formatToParts'], Property[key.name='notation']",
    message: 'Hermes on iOS has no reliable formatToParts and no notation option.',
  },
  {
    selector: "Literal[value='web'], Property[key.name='web']",
    message: 'Pass an adapter in from the entry instead of branching on the web.',
  },
];

function createLayerConfig(layer) {
  const layerIndex = LAYERS.findIndex((names) => names.includes(layer));
  const forbiddenLayers = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((name) => name !== layer);
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SHIPPED_IMPORT_PATTERNS, layerPattern] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', 'src/redux/api/generated.ts']),
  expoConfig,
  {
    // These rules parse every imported package to check what tsc already checks.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: SHIPPED_IMPORT_PATTERNS }],
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'A phone lacks this browser global.' })),
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-syntax': ['error', COLOR_LITERAL, ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/theme/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
  // Metro loads the preview's map data as an asset.
  {
    files: ['dev/preview/map/basemap.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  LAYERS.slice(1).flat().map(createLayerConfig),
]);
