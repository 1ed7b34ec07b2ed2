const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const react = require('eslint-plugin-react');
const hooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const STAND_INS = {
  regex: '^[./]+/(dev|test|e2e|bench)/',
  message: 'Only a dev entry hands in stand-ins.'
};
const NODE = { regex: '^node:', message: 'A phone has no Node.' };
const ALL_DATE_FNS = {
  regex: '^date-fns$',
  allowTypeImports: true,
  message: 'Metro would ship all of it. Import date-fns/<function>.'
};
const DEVICE = {
  regex: '(^~|\\.)/device(/|$)',
  message: 'Only an entry point chooses implementations.'
};
const PRODUCT = {
  regex: '(^~|\\.)/app/',
  message: 'The UI kit knows nothing of capsules.'
};
const INTERFACE = {
  regex:
    '^(@?react|@?expo|nativewind|i18next)|(^~|\\.|/app)/(common|components|contexts|hooks|screens)(/|$)',
  message: 'lib/ is plain TypeScript.'
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [STAND_INS, NODE, ALL_DATE_FNS, ...patterns] }
    ]
  }
});

// Tests run under Node, which has these. The phone's Hermes does not.
const NOT_IN_HERMES = [
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map(
    property => ({ object: 'Intl', property })
  ),
  ...[
    'toSorted',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
    'throwIfAborted'
  ].map(property => ({ property }))
].map(entry => ({ ...entry, message: 'The phone lacks it.' }));

module.exports = defineConfig(
  globalIgnores(['**/build/', '**/.expo/', 'android/', 'ios/']),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  hooks.configs.flat.recommended,
  {
    settings: { react: { version: 'detect' } },
    rules: { 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node }
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { 'react/prop-types': 'off' }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' }
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      // A log could hold the owner's words.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'process', 'Iterator'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket']
      ],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Only an entry point chooses implementations.'
        },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]",
          message: 'The phone lacks iterator helpers.'
        }
      ]
    }
  },
  forbid(['index.ts', 'src/device/**/*.{ts,tsx}']),
  forbid(['src/App.tsx', 'src/{app,i18n-locales}/**/*.{ts,tsx}'], DEVICE),
  forbid(['src/common/**/*.{ts,tsx}'], DEVICE, PRODUCT),
  forbid(['src/app/lib/**/*.ts'], DEVICE, INTERFACE)
);
