import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile/test/**/*.{ts,tsx}'];

const DATA_LAYERS = ['actions', 'api', 'db', 'sync'];
const STATE_LAYERS = ['context', 'hooks'];
const VIEW_LAYERS = ['components', 'navigation', 'screens'];
const UI_LAYERS = [...STATE_LAYERS, ...VIEW_LAYERS];

const DEVELOPMENT_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test)(/|$)',
  message: 'Production code must not import dev/ or test/.',
};
const GLUESTACK_IMPORTS = {
  regex: '^@gluestack',
  message: 'Only components/ui may import gluestack.',
};
const DATA_PACKAGE_IMPORTS = {
  regex: '^(axios|drizzle-orm|expo-sqlite)(/|$)',
  allowTypeImports: true,
  message: 'Views read and write data through hooks/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|@tanstack|axios|drizzle-orm)',
  message: 'domain/ must not import React, Expo, the database or the HTTP client.',
};

function createLayerPattern(layers, { allowTypeImports = true } = {}) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    allowTypeImports,
    message: `This layer must not depend on ${layers.join(', ')}.`,
  };
}

// A later config replaces a rule's options, so each boundary repeats the shared patterns.
function createBoundary(files, patterns, { allowGluestack = false } = {}) {
  const sharedPatterns = [DEVELOPMENT_IMPORTS, ...(allowGluestack ? [] : [GLUESTACK_IMPORTS])];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...sharedPatterns, ...patterns] },
      ],
    },
  };
}

function getLayerFiles(layer) {
  return `mobile/src/${layer}/**/*.{ts,tsx}`;
}

const COMPONENT_PATTERNS = [createLayerPattern([...DATA_LAYERS, 'screens']), DATA_PACKAGE_IMPORTS];

export default defineConfig(
  globalIgnores([
    '**/{generated,migrations,dist,.expo,coverage}/',
    'backend/',
    'e2e/{playwright-report,test-results}/',
    'mobile/{android,ios}/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these, and the rules parse every imported package to do so.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // Metro resolves bundled assets through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(jpg|m4a|mp3|mp4|png|ttf|webp)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright passes fixtures by destructuring, and its `use` is not the React hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behavior in from the dev entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
            "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          ].join(', '),
          message: 'Pass browser implementations in from the dev entry point.',
        },
      ],
    },
  },
  createBoundary('mobile/{index.ts,src/**/*.{ts,tsx}}', []),
  createBoundary(getLayerFiles('domain'), [
    createLayerPattern([...DATA_LAYERS, ...UI_LAYERS, 'locales', 'services', 'theme'], {
      allowTypeImports: false,
    }),
    FRAMEWORK_IMPORTS,
  ]),
  createBoundary(getLayerFiles('{locales,theme}'), [
    createLayerPattern([...DATA_LAYERS, ...VIEW_LAYERS]),
  ]),
  createBoundary(getLayerFiles('db'), [
    createLayerPattern(['actions', 'api', 'sync', ...UI_LAYERS]),
  ]),
  createBoundary(getLayerFiles('{api,services}'), [
    createLayerPattern(['actions', 'db', 'sync', ...UI_LAYERS]),
  ]),
  createBoundary(getLayerFiles('actions'), [createLayerPattern(['sync', ...UI_LAYERS])]),
  createBoundary(getLayerFiles('sync'), [createLayerPattern(UI_LAYERS)]),
  createBoundary(getLayerFiles('{context,hooks}'), [createLayerPattern(['components', 'screens'])]),
  createBoundary(getLayerFiles('components'), COMPONENT_PATTERNS),
  createBoundary(getLayerFiles('components/ui'), COMPONENT_PATTERNS, { allowGluestack: true }),
  createBoundary(getLayerFiles('screens'), [createLayerPattern(DATA_LAYERS), DATA_PACKAGE_IMPORTS]),
);
