import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['tests/**', '**/*.test.ts'];
const UNPINNED_MESSAGE = 'Only the XHR client in src/api/httpClient.ts uses the pinned keys.';

/** Returns a `no-restricted-imports` pattern that matches the named workspaces. */
function forbidWorkspaces(...names) {
  return {
    regex: `^(@nearwell/|(\\.\\./)+)(${names.join('|')})(/|-|$)`,
    message: 'Imports run one way: tests and bench, then dev, then app and server, then shared.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appBoundary = forbidWorkspaces('server', 'dev', 'tests', 'bench');
const nativeServicesBoundary = {
  regex: '(services|^\\.)/native/|^(react-native-maps|expo-notifications|expo-secure-store)$',
  message: 'Only an entry point imports a native service. Use useServices().',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', '**/test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every dependency.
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
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strictTypeChecked, typescriptConfigs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates x and y as transforms, which also marks them as coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },

  restrictImports(['shared/**'], forbidWorkspaces('app', 'server', 'dev', 'tests', 'bench')),
  restrictImports(['server/**'], forbidWorkspaces('app', 'dev', 'tests', 'bench')),
  restrictImports(['dev/**'], forbidWorkspaces('tests', 'bench')),
  restrictImports(['app/**'], appBoundary, nativeServicesBoundary),
  restrictImports(['app/index.ts', 'app/src/services/native/**'], appBoundary),

  {
    files: ['app/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'WebSocket', 'EventSource', 'XMLHttpRequest'].map((name) => ({
          name,
          message: UNPINNED_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name=/^(globalThis|global|window)$/][property.name="fetch"]',
          'ImportDeclaration[source.value="expo/fetch"]',
        ].map((selector) => ({ selector, message: UNPINNED_MESSAGE })),
        ...[
          'JSXAttribute[name.name="source"] Property[key.name="uri"][value.name!="localPhotoUri"]',
          'JSXAttribute[name.name=/^(source|src)$/] :matches(Literal[value=/^http/], TemplateLiteral)',
        ].map((selector) => ({
          selector,
          message: `An image source is a bundled asset or { uri: localPhotoUri }. ${UNPINNED_MESSAGE}`,
        })),
      ],
    },
  },
  {
    files: ['server/**', 'dev/**', 'bench/**', 'tests/**'],
    // This rule guards Metro's inlining of variables, which Node programs do not use.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: TEST_FILES,
    // Tests need no annotations, and assert on untyped response bodies.
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
