const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const notTheApp = {group: ['@bidfinder/app', '**/app/src/**'], message: 'Share code through core.'};
const notTheServer = {
  group: ['@bidfinder/server', '**/server/src/**'],
  message: 'Share code through core.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'app/android', 'app/ios', '!.eslintrc.cjs'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
      },
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts', '*.js', '*.cjs'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['core/**', 'server/**', 'e2e/**', 'bench/**', 'scripts/**', 'app/test/**'],
      parser: '@typescript-eslint/parser',
      env: {node: true, es2022: true},
      rules: {'react-hooks/rules-of-hooks': 'off'},
    },
    {
      files: [
        'e2e/**',
        'bench/**',
        'scripts/**',
        'server/viewer/**',
        'app/web/**',
        'app/**/*.web.*',
      ],
      env: {browser: true},
    },
    {
      files: ['core/src/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value!=/^(\\.|@sinclair|moment)/]',
            message: 'core holds rules only, with no I/O.',
          },
        ],
        ...forbid(notTheApp, notTheServer),
        'no-restricted-globals': ['error', 'process', 'fetch', 'console', 'setTimeout', 'require'],
      },
    },
    {files: ['server/**'], rules: forbid(notTheApp)},
    {
      files: ['server/src/**'],
      rules: {'import/no-restricted-paths': ['error', {zones: require('./server/layers.cjs')}]},
    },
    {
      files: ['app/src/**', 'app/App.tsx'],
      rules: {
        ...forbid(notTheServer),
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'The root bundles every icon. Import lucide-react-native/icons/NAME.',
              },
            ],
            patterns: [
              {
                group: ['@bidfinder/core/api/*'],
                allowTypeImports: true,
                message: 'Schemas stay out of the phone bundle. Import their types.',
              },
            ],
          },
        ],
      },
    },
  ],
};
