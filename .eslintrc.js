const {dependencies} = require('./package.json');

const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts', '*.screens.ts'];

/** The layers of `src/`, from highest to lowest. No layer imports one above it. */
const LAYERS = [
  ['App.tsx', 'registerApp.tsx'],
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['features'],
  ['sync'],
  ['services', 'platform', 'utils', 'i18n'],
];

/** Code that also runs on Node, in tests and benchmarks. */
const PORTABLE_FILES = ['src/{features,sync,services,utils,i18n}/**'];

/** Libraries that draw the interface. They also run in the browser preview. */
const UI_PACKAGES = [
  '@react-native-vector-icons/material-design-icons',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const nativePackages = {
  group: Object.keys(dependencies).filter(
    name => name.includes('react-native') && !UI_PACKAGES.includes(name),
  ),
  message: 'Only src/platform/native imports native libraries. Use PlatformServices.',
};

const nativeAdapters = {
  group: ['**/native/*', '!@react-navigation/native/*'],
  message: 'Only an entry point imports the native adapters. Use PlatformServices.',
};

const uiPackages = {
  group: [...UI_PACKAGES, '@react-navigation/*', '@gorhom/*'],
  message: 'This directory also runs on Node. Use PlatformServices.',
};

const compositionRoots = {
  group: ['**/../store', '**/../runtime'],
  allowTypeImports: true,
  message: 'src/store.ts and src/runtime.ts import this layer. Import only their types.',
};

const navigation = {
  group: ['**/navigation/*'],
  allowTypeImports: true,
  message: 'src/navigation imports this layer. Import only its types.',
};

const storeAccess = {
  group: ['react-redux', '**/useStore', '**/features/*', '**/sync/*'],
  allowTypeImports: true,
  message: 'Shared components take their data as props.',
};

const services = {
  group: ['**/services/*', '!**/services/printer'],
  message: 'Of the services, only the printer reader is wired up by a platform adapter.',
};

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_GLOBALS = ['TextDecoder', 'Buffer', 'crypto', 'structuredClone'];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
];

function getLayerZones() {
  const toPaths = names => names.map(name => `./src/${name}`);
  return LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point from navigation to screens, features, sync, services and platform.',
  }));
}

/** ESLint applies only the last matching override of a rule, so each lists all of its patterns. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

const appPatterns = [nativePackages, nativeAdapters];
const lowerLayerPatterns = [...appPatterns, compositionRoots, navigation];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['/android/', '/ios/', '/server/', '/vendor/', '/src/services/api/schema.d.ts'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...getLayerZones(),
              {
                target: ['./src', './index.js'],
                from: ['./dev', './e2e', './bench'],
                message: 'The release app must not import development code.',
              },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({...entry, message: HERMES_MESSAGE})),
        ],
      },
    },
    restrictImports(['src/**'], appPatterns),
    restrictImports(['src/{screens,hooks,theme,platform}/**'], lowerLayerPatterns),
    restrictImports(['src/components/**'], [...lowerLayerPatterns, storeAccess]),
    restrictImports(PORTABLE_FILES, [...lowerLayerPatterns, uiPackages]),
    restrictImports(['src/platform/native/**'], [compositionRoots, navigation, services]),
    {
      files: ['dev/**', 'e2e/**', 'bench/**'],
      env: {node: true, browser: true, es2022: true},
    },
    {
      // Playwright's fixtures take a destructuring pattern even when they use no other fixture.
      files: ['e2e/**'],
      rules: {'no-empty-pattern': 'off'},
    },
  ],
};
