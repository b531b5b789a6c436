import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A directory may import from its own tier and from later tiers.
const IMPORT_TIERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['tasks'],
  ['storage', 'rendering', 'adapters'],
  ['engine', 'services'],
  ['utils', 'constants', 'types'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const UI_DIRECTORIES = ['screens', 'components', 'hooks'];

const EFFECT_EVENT_BAN = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message: 'Use useStableCallback: React 19.2 never updates an effect event inside memo().',
};

const SKIA_LOADER_BAN = {
  name: '@shopify/react-native-skia',
  importNames: ['useFont', 'useImage', 'Skia'],
  message:
    'Use services.skia and load bytes from AssetStore: on Android, the URI loaders never settle for a missing file.',
};

function createImportRule(directory, tierIndex) {
  const earlierDirectories = IMPORT_TIERS.slice(0, tierIndex).flat();
  const forbiddenDirectories = [
    ...earlierDirectories,
    'dev',
    'test',
    ...(directory === 'adapters' ? [] : ['adapters']),
  ];
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
      message: 'Imports point one way, and only entry points import adapters. See docs/architecture.md.',
    },
  ];
  if (![...UI_DIRECTORIES, 'adapters'].includes(directory)) {
    patterns.push({
      regex: '^(react|react-native|@shopify/react-native-skia)$',
      allowTypeImports: true,
      message: 'This directory also runs in the command-line tools, which cannot load React Native.',
    });
  }
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: directory === 'adapters' ? [] : [SKIA_LOADER_BAN, EFFECT_EVENT_BAN], patterns },
      ],
    },
  };
}

export default [
  { ignores: ['android/', 'build/', '.cache/', 'coverage/', 'test-results/'] },
  js.configs.recommended,
  ...typescript.configs.recommended,
  { ...reactHooks.configs.flat.recommended, files: ['src/**', 'dev/**'] },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      eqeqeq: 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', '__DEV__'].map(name => ({
          name,
          message: 'src/ is built for the phone; an entry point passes in what differs.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'fromURI', message: 'On Android, Data.fromURI never settles for a missing file. Use AssetStore.' },
        { object: 'Platform', property: 'OS', message: 'The app is Android only.' },
      ],
    },
  },
  ...IMPORT_TIERS.flatMap((directories, tierIndex) =>
    directories.map(directory => createImportRule(directory, tierIndex)),
  ),
];
