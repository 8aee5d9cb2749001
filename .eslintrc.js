const {HERMES_RULES, HERMES_SYNTAX, MISSING_HERMES_GLOBALS} = require('./eslint.hermes');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'jest/**', 'jest.setup.js', 'e2e/**'];
const DOM_GLOBALS = [
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const developmentImports = {
  group: ['**/dev/**', '**/e2e/**', '**/jest/**', 'react-dom', 'react-native-web'],
  message: 'src/ does not depend on development or test code. Entry points pass stubs to App.',
};
const serverImports = {
  group: ['**/server/**', 'decimal.js'],
  message: 'Import shared rules and Decimal from src/domain.ts.',
};
const deviceImports = {
  group: [
    '**/device/native/**',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-blob-util',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/device/native imports device libraries. Call useDevice() instead.',
};
const dataAndNavigationImports = {
  group: [
    ...['features', 'navigation', 'screens', 'services', 'store', 'sync'].map(name => `**/${name}/**`),
    '@react-navigation/*',
    'react-redux',
  ],
  message: 'src/components neither fetches data nor navigates. Pass props instead.',
};
const reactNativeDeviceApis = {
  name: 'react-native',
  importNames: ['Alert', 'Linking', 'PermissionsAndroid', 'Share'],
  message: "Call useDevice(), or useConfirm() for the app's own dialog.",
};

const browserCheckSyntax = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'src/ does not test for the browser preview.',
};
const COLOR_PATTERN = String.raw`/(^|\[)#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})(\]|$)|\b(rgb|hsl)a?\(|\b(bg|text|border)-[a-z]+-[1-9]00\b/i`;
const colorLiteralSyntax = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a colour token from src/theme.',
};

function overrideSource(files, rules) {
  return {files, excludedFiles: TEST_FILES, rules};
}

function restrictImports(patterns, paths = [reactNativeDeviceApis]) {
  return {'no-restricted-imports': ['error', {patterns, paths}]};
}

module.exports = {
  root: true,
  extends: '@react-native',
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/server/*',
    '!/server/src',
    '/server/src/*',
    '!/server/src/domain',
  ],
  rules: {
    // Prettier leaves one-line guard clauses without braces.
    curly: 'off',
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    // Styles are classes; what remains inline is computed from props or theme tokens.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    overrideSource(['{src,dev,scripts}/**/*.{ts,tsx}'], {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    }),
    overrideSource(['src/**/*.{ts,tsx}', 'server/src/domain/**/*.ts'], {
      ...HERMES_RULES,
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS, ...DOM_GLOBALS],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, browserCheckSyntax, colorLiteralSyntax],
    }),
    overrideSource(['src/**/*.{ts,tsx}'], {
      ...restrictImports([developmentImports, serverImports, deviceImports]),
      'react-native/no-raw-text': ['error', {skip: ['SvgText']}],
    }),
    overrideSource(
      ['src/components/**'],
      restrictImports([developmentImports, serverImports, deviceImports, dataAndNavigationImports]),
    ),
    overrideSource(['src/device/native/**'], restrictImports([developmentImports, serverImports], [])),
    overrideSource(['src/domain.ts'], restrictImports([developmentImports, deviceImports])),
    overrideSource(['src/theme/**'], {
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, browserCheckSyntax],
    }),
    {files: ['*.js'], env: {node: true}},
    {files: ['src/services/generatedApi.ts'], rules: {'dot-notation': 'off'}},
    {files: ['jest.setup.js'], env: {jest: true}},
    // Playwright's fixture functions receive a callback named `use`, which is not React's.
    {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
    // The server's own configuration lints its tests, which use Vitest.
    {files: ['server/**/*.test.ts'], rules: {'jest/valid-expect': 'off'}},
  ],
};
