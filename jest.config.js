const phonePreset = require('@react-native/jest-preset/jest-preset');

// Packages that ship only as ES modules, or as uncompiled React Native source.
const NEEDS_BABEL =
  'd3-.*|internmap|ky|p-limit|yocto-queue|nanoid|match-sorter|standard-navigation|.*react-native.*|@react-navigation|@shopify';
const transformIgnorePatterns = [`node_modules/(?!(${NEEDS_BABEL})/)`];

const inNode = name => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/test/support/seedProperties.js'],
});

const onPhone = platform => ({
  ...phonePreset,
  displayName: platform,
  roots: ['<rootDir>/test/native', '<rootDir>/test/screens'],
  haste: {...phonePreset.haste, defaultPlatform: platform},
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {...phonePreset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  // The emulators need a core of their own.
  maxWorkers: 2,
  projects: [
    inNode('domain'),
    inNode('feed'),
    inNode('server'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
