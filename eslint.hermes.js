// APIs that Hermes lacks on at least one platform. Node and Chromium have them, so no test would notice.
const message = 'Hermes does not implement this API.';

const MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

exports.MISSING_HERMES_GLOBALS = ['Buffer', 'crypto', 'structuredClone', 'TextDecoder'].map(name => ({
  name,
  message,
}));

exports.HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({property, message})),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({object, property, message})),
    ),
  ],
};

exports.HERMES_SYNTAX = [
  {selector: 'Property[key.name="signDisplay"]', message: 'Hermes on iOS ignores signDisplay.'},
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS has no compact notation.',
  },
];
