import js from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];

const RELEASE_PATTERNS = [
  { regex: '^(\\.\\.?/)+(dev|test)/', message: 'Release code must not import dev/ or test/.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the root module loads every icon.',
  },
];
const REACT_PATTERN = {
  regex: '^react($|-native)',
  message: 'This layer also runs in Node and must not import React.',
};
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts', 'store', 'theme'];
const DATA_LAYERS = ['database', 'sync', 'api', 'importers', 'exporters'];

const DECLARATIONS = {
  selector:
    ':matches(FunctionDeclaration, ClassDeclaration, TSInterfaceDeclaration, ExportNamedDeclaration[declaration.type=/^(Function|Class|TSInterface)Declaration$/])',
};
const BLANK_LINES = [
  { blankLine: 'always', prev: 'import', next: '*' },
  { blankLine: 'never', prev: 'import', next: 'import' },
  { blankLine: 'always', prev: '*', next: DECLARATIONS },
  { blankLine: 'always', prev: DECLARATIONS, next: '*' },
  { blankLine: 'always', prev: '*', next: { selector: 'ReturnStatement[argument.type=/^JSX/]' } },
];

/** Returns a config that forbids `files` to import the `src/` directories in `layers`. */
function restrictImports(files, layers, extraPatterns = []) {
  const layerPatterns = layers.map(layer => ({
    regex: `^(@|(\\.\\./)*\\.\\.)/${layer}(/|$)`,
    message: 'Imports run one way: screens, components and hooks, data, domain.',
  }));
  const patterns = [...RELEASE_PATTERNS, ...layerPatterns, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'dist', '.cache', 'src/api/schema.d.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { '@stylistic': stylistic, 'react-hooks': reactHooks },
    rules: {
      '@stylistic/padding-line-between-statements': ['error', ...BLANK_LINES],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/purity': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.desktop.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.js', 'src/**', 'desktop/**'], []),
  restrictImports(['src/{components,hooks,contexts,store,theme}/**'], ['screens']),
  restrictImports([`src/{${DATA_LAYERS.join(',')}}/**`], UI_LAYERS, [REACT_PATTERN]),
  restrictImports(['src/{domain,utils}/**'], [...UI_LAYERS, ...DATA_LAYERS], [REACT_PATTERN]),
);
