const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

// Outside a feature, only its index.js can be imported.
const featureZones = featureNames.map((featureName) => ({
  target: [
    './src/App.js',
    './src/screens',
    './src/navigators',
    ...featureNames.filter((name) => name !== featureName).map((name) => `./src/features/${name}`),
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.js'],
}));

const layerZones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './server'] },
  { target: './src/features', from: ['./src/screens', './src/navigators'] },
  {
    target: ['./src/components', './src/lib', './src/api', './src/services', './src/store'],
    from: './src/features',
  },
];

module.exports = [
  { ignores: ['server', '**/dist', '**/.expo', '**/test-results', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
      // React Native renders no HTML, so an apostrophe needs no entity.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['src/**'], rules: { 'max-lines': ['error', 250] } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.config.js', 'e2e/**'], languageOptions: { globals: globals.node } },
];
