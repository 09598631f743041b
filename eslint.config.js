import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];
/** The files that a workspace's tsconfig.json includes. */
const SOURCE_FILES = ['**/{src,scripts}/**/*.{ts,tsx}', '{app,dev/app}/*.ts'];

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

// i18next/no-literal-string covers JSX text. Its wider mode also reports SVG paths and enum values.
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(aria-label|accessibility(Label|Hint)|alt|label|title|placeholder|message|description)$/]';
const TEXT_EXPRESSION = `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const LITERAL_TEXT = `:matches(${TEXT_ATTRIBUTE}, ${TEXT_EXPRESSION}, ${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression)) > Literal[value=/[a-z]/i][raw=/^["']/]`;

function forbidMissingProperties(properties) {
  const message = 'Hermes lacks it, so it would fail only on a phone.';
  return ['error', ...properties.map(property => ({ ...property, message }))];
}

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,.data}/', 'test-results/', 'app/{android,ios}/']),
  {
    files: ['{app,dev/app}/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    rules: {
      // These parse every imported package. TypeScript and dependency-cruiser make the same checks.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-debugger': 'error',
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
    },
  },
  {
    // A jest.mock factory cannot use the imports of its file.
    files: TEST_FILES.map(pattern => ['app/**/*.{ts,tsx}', pattern]),
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,contract}/src/**/*.{ts,tsx}', 'app/index.ts'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-properties': forbidMissingProperties(MISSING_IN_HERMES),
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from dev/app.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: LITERAL_TEXT, message: 'Text that readers see belongs in src/i18n.' },
        {
          selector: 'Property[key.name="textTransform"]',
          message: 'textTransform ignores Turkish casing. Use toLocaleUpperCase with the locale.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message:
                'Alert ignores the theme and does nothing in a browser. Use ConfirmDialog or a toast.',
            },
          ],
          patterns: [
            {
              regex: '^(lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
              allowTypeImports: true,
              message:
                'Metro bundles the whole package. Import each icon or font weight by its path.',
            },
          ],
        },
      ],
      'i18next/no-literal-string': 'error',
    },
  },
  {
    // The app's polyfill of Intl.PluralRules can load after the contract.
    files: ['contract/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': forbidMissingProperties([
        ...MISSING_IN_HERMES,
        { object: 'Intl', property: 'PluralRules' },
      ]),
    },
  },
);
