import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**', 'bench/**', 'faults/**']

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.strict,
  stylistic.configs.customize({ braceStyle: '1tbs', arrowParens: true }),
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      'curly': 'error',
      'eqeqeq': 'error',
      'func-style': ['error', 'expression'],
      // Its fix would turn `<T,>` in a .tsx file into a tag.
      '@stylistic/comma-dangle': ['error', { ...Object.fromEntries(['arrays', 'objects', 'imports', 'exports', 'functions'].map((kind) => [kind, 'always-multiline'])), generics: 'ignore' }],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{frontend,admin,mobile}/**', 'packages/{client,web-ui,map}/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Calls run one way: route, controller, service, model.
    files: ['backend/src/{controllers,routes}/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group: ['@/models/*'], allowTypeImports: true }] }] },
  },
  {
    files: ['backend/src/{services,models}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['express', '@/controllers/*', '@/routes/*', '@/middlewares/*'] }] },
  },
  {
    // Jest's mocks and Babel's settings are CommonJS.
    files: ['mobile/*.js', 'mobile/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
