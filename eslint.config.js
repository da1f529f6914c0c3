const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Forbids each layer to import the layers listed before it. */
function restrictLayers(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const APP_DATA_LAYERS = ['src/screens', 'src/hooks', 'src/services', 'src/db'];
const ROUTE_FILES = ['routes.ts', 'tabParams.ts'];
const SHIPPED_PATHS = ['index.ts', 'App.tsx', 'src', 'domain', 'backend', 'admin'];

const IMPORT_ZONES = [
  ...restrictLayers(APP_DATA_LAYERS),
  ...restrictLayers(['backend/src/api', 'backend/src/services', 'backend/src/db']),
  ...restrictLayers(['backend/src/tasks', 'backend/src/services', 'backend/src/providers']),
  { target: 'backend/src/db', from: 'backend/src/tasks' },
  { target: 'backend/src/providers', from: 'backend/src/api' },
  ...readdirSync('src/screens').map((area) => ({
    target: `src/screens/${area}`,
    from: 'src/screens',
    except: [area],
  })),
  { target: APP_DATA_LAYERS, from: 'src/navigation', except: ROUTE_FILES },
  {
    target: ['src/components', 'src/stores', 'src/device', 'src/theme', 'src/i18n'],
    from: [...APP_DATA_LAYERS, 'src/navigation'],
  },
  { target: ROUTE_FILES.map((name) => `src/navigation/${name}`), from: APP_DATA_LAYERS },
  {
    target: ['src/services', 'src/db', 'src/stores', 'src/theme', 'src/i18n'],
    from: 'src/components',
  },
  {
    target: ['index.ts', 'App.tsx', 'src/!(device)/**', 'src/device/native'],
    from: 'src/device/web',
  },
  { target: 'domain', from: ['src', 'backend', 'admin'] },
  { target: 'backend', from: ['src', 'admin'] },
  { target: ['src', 'App.tsx'], from: ['backend', 'admin'] },
  { target: 'admin', from: ['backend', 'src/navigation', 'src/screens', 'src/hooks', 'src/db'] },
  {
    target: ['App.tsx', 'src/!(device)/**', 'src/device/web', 'admin', 'dev/browser'],
    from: 'src/device/native',
  },
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'bench'] },
];

const PRIVATE_IMPORT_PATTERNS = [
  {
    group: ['@taperline/*', '!@taperline/domain'],
    message: 'Workspaces share only the domain package.',
  },
  { group: ['**/domain/src/**'], message: 'Import from @taperline/domain/<area>.' },
];

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Import from date-fns/<function>: Metro bundles every module that the index exports.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_METHODS = ['toSorted', 'formatRange', 'formatToParts'];
const HERMES_MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const HERMES_MISSING_PROPERTIES = [
  ...HERMES_MISSING_METHODS.map((property) => ({ property })),
  ...Object.entries(HERMES_MISSING_STATICS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_RESTRICTION = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
  message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@taperline/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: PRIVATE_IMPORT_PATTERNS },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [DATE_FNS_INDEX],
          patterns: [
            {
              group: ['node:*', 'react*', 'expo*', '@taperline/*'],
              message: 'The domain has no React and no I/O.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
        ...HERMES_MISSING_PROPERTIES,
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The domain has no clock: take the time as a parameter.',
        },
        ITERATOR_HELPER_RESTRICTION,
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES] },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'admin/**/*.tsx'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from src/theme.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])',
          message: 'React Native renders a string only inside <Text>.',
        },
        ITERATOR_HELPER_RESTRICTION,
      ],
    },
  },
]);
