// Imports run one way through these, and then into domain/.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services'];

const NEVER_SHIPPED = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/tools/**'],
  message: 'Nothing that ships imports development code.',
};
const TIME_ZONES = {
  group: ['@date-fns/tz'],
  message: 'Hermes lacks the part of Intl that this needs.',
};
const NOT_IN_THE_APP = [
  NEVER_SHIPPED,
  TIME_ZONES,
  {
    group: ['**/functions/src/**'],
    message: 'Share code with the server through domain/.',
  },
  {group: ['../**/native/*'], message: 'Only entry points import src/native.'},
];
const BARRELS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import one at a time; Metro bundles the whole barrel.',
}));
const FIREBASE = {
  group: ['firebase/*'],
  message: 'Only services talk to Firebase.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: BARRELS, patterns},
    ],
  },
});

const layerRule = (layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...NOT_IN_THE_APP,
      ...(layer === 'services' ? [] : [FIREBASE]),
      ...LAYERS.slice(0, index).map(above => ({
        group: [`../**/${above}/**`],
        message: `${layer} may not import ${above}.`,
      })),
    ],
  );

const NOT_IN_HERMES = [
  ...['toSorted', 'toReversed', 'fromAsync'].map(property => ({property})),
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'NumberFormat',
  ].map(property => ({object: 'Intl', property})),
].map(missing => ({...missing, message: 'Hermes lacks this, or part of it.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['functions/lib'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true, es2022: true},
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['test/**', 'bench/**'],
      env: {browser: true, jest: true},
      rules: {'no-script-url': 'off'},
    },
    // Playwright's expect takes a second argument, which Jest's does not.
    {
      files: ['test/browser/**', 'test/tour/**'],
      rules: {'jest/valid-expect': 'off'},
    },
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      rules: {
        'no-restricted-properties': ['error', ...NOT_IN_HERMES],
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'process',
          'window',
          'document',
          'navigator',
          'crypto',
        ],
      },
    },
    restrictImports(['App.tsx', 'src/**'], NOT_IN_THE_APP),
    ...LAYERS.map(layerRule),
    restrictImports(
      ['functions/**/*.ts'],
      [
        NEVER_SHIPPED,
        {
          group: ['../**/src/**'],
          message: 'Share code with the app through domain/.',
        },
      ],
    ),
    restrictImports(
      ['domain/**'],
      [
        NEVER_SHIPPED,
        TIME_ZONES,
        {
          group: ['../**/src/**', 'react*', 'firebase*'],
          message: 'domain/ is pure TypeScript.',
        },
      ],
    ),
  ],
};
