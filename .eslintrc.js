const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-geolocation',
  'react-native-config',
  'react-native-contacts',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera',
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Import the single module; the barrel enlarges the bundle.',
  allowTypeImports: true,
}));

const SCREEN_LAYER = ['./src/containers', './src/routes'];
const SHARED_UI_LAYER = ['./src/components', './src/hooks', './src/reducers'];

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: BARREL_IMPORTS, patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/build/',
    '/vendor/',
    '!.eslintrc.js',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external', 'internal', 'unknown'],
          ['parent', 'sibling', 'index'],
        ],
        pathGroups: [
          {
            pattern: '{react,react-native}',
            group: 'external',
            position: 'before',
          },
          { pattern: './**', group: 'sibling', position: 'after' },
        ],
        pathGroupsExcludedImportTypes: [],
        distinctGroup: false,
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-console': 'error',
        ...restrictImports(DEVICE_LIBRARIES),
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './src', from: ['./dev', './test'] },
              {
                target: ['./src/!(native)/**', './src/*.tsx'],
                from: './src/native',
              },
              { target: SHARED_UI_LAYER, from: SCREEN_LAYER },
              {
                target: ['./src/core', './src/models', './src/services'],
                from: [...SCREEN_LAYER, ...SHARED_UI_LAYER],
              },
              {
                target: ['./src/models', './src/services'],
                from: './src/core',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/native/**/*.{ts,tsx}'],
      rules: restrictImports([]),
    },
    {
      files: ['src/{core,models}/**/*.ts'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports([...DEVICE_LIBRARIES, 'react', 'react-*']),
    },
  ],
};
