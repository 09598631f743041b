import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];
/** The files that a workspace's tsconfig.json includes. */
const SOURCE_FILES = ['**/{src,scripts,plugins}/**/*.{ts,tsx}', '{app,dev/app}/*.ts'];

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

// i18next/no-literal-string covers JSX text. Its wider mode also reports SVG paths and enum values.
const TEXT_NAME =
  '/^(aria-(label|valuetext)|accessibilityHint|alt|label|[a-z]+Label|(sub)?title|placeholder|description|hint)$/';
const TEXT_ATTRIBUTE = `JSXAttribute:matches([name.name=${TEXT_NAME}], [name.name=/^(message|text|error)$/])`;
const APP_TEXT_PARENTS = [
  TEXT_ATTRIBUTE,
  `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`,
  // Neither a book's title nor a schema's description for the API document is translated.
  `ObjectExpression:not(:has(> [key.name="author"]), [callee.property.name="meta"] > *) > [key.name=${TEXT_NAME}]`,
  'CallExpression[callee.name=/^show(Success|Error|Info)$/]',
  'CallExpression[callee.name="confirm"] Property[key.name="message"]',
];
const MEETING_TEXT_PARENTS = ['CallExpression[callee.name=/^(setText|createIcon)$/]'];
const MEETING_CHILD_TEXT =
  'CallExpression[callee.name=/^create(Element|Button)$/] > Literal:not(:first-child)[value=/[a-z]/i]';

/** Mail and pages keep their texts in a property or constant named `tr` or `en`. */
const OUTSIDE_LOCALE_TABLE = ':not(:matches([key.name=/^(tr|en)$/], [id.name=/^(tr|en)$/]) *)';
const TURKISH_PHRASE = '/^(?=.*[çğışöü]).*[a-zçğışöü] [a-zçğışöü]/';
const SERVER_TEXTS = [
  `:matches(Literal[value=${TURKISH_PHRASE}]:not([regex]), TemplateElement[value.raw=${TURKISH_PHRASE}])`,
  'TaggedTemplateExpression[tag.name="html"] TemplateElement[value.raw=/>(?!Derkenar<)[^<>{]*[a-z][^<>{]*</i]',
].map(selector => selector + OUTSIDE_LOCALE_TABLE);

/** Matches a string with a letter in one of `parents`, or in a condition there. */
function matchLiteralText(parents) {
  const parent = `:matches(${parents.join()})`;
  const container = `:matches(${parent}, ${parent} > :matches(ConditionalExpression, LogicalExpression))`;
  return [
    `${container} > Literal[value=/[a-z]/i][raw=/^["']/]`,
    `${container} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
  ];
}

function forbidUserText(selectors) {
  const message = 'Text that readers see belongs with the translations, in both languages.';
  return selectors.map(selector => ({ selector, message }));
}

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
        ...forbidUserText(matchLiteralText(APP_TEXT_PARENTS)),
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
    files: ['app/src/i18n/{tr,en}/*.ts', 'contract/src/*/{tr,en}.ts'],
    rules: { 'no-restricted-syntax': 'off' },
  },
  {
    files: ['meeting/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...forbidUserText([...matchLiteralText(MEETING_TEXT_PARENTS), MEETING_CHILD_TEXT]),
      ],
    },
  },
  {
    files: ['server/src/{core,domains,workflows}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...forbidUserText(SERVER_TEXTS)] },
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
