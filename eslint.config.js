const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// The modules of src that each module may import, besides itself and `generated`.
const ALLOWED_IMPORTS = {
  'src/domain': [],
  'src/theme': [],
  'src/services': ['domain'],
  'src/api': ['domain', 'services'],
  'src/device': ['domain', 'services', 'theme', 'components/ui'],
  'src/store': ['domain', 'services', 'api'],
  'src/components/ui': ['theme'],
  'src/components': ['domain', 'services', 'api', 'store', 'theme'],
  ...Object.fromEntries(
    readdirSync('src/features').map((feature) => [
      `src/features/${feature}`,
      ['domain', 'services', 'api', 'store', 'theme', 'components', 'navigation/routes.ts'],
    ]),
  ),
  'dev/server': ['domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, modules]) => ({
    target,
    from: 'src',
    except: [...modules, 'generated', target.replace('src/', '')],
  })),
  { target: ['src/navigation', 'src/App.tsx', 'dev'], from: 'src/device' },
];

module.exports = defineConfig([
  globalIgnores(['src/generated', '**/dist', '**/.expo', 'build', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript makes these checks, and the plugin's versions parse every dependency.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^[./]+/(dev|tests)/',
              message: 'Production code never imports dev or tests.',
            },
          ],
        },
      ],
    },
  },
]);
