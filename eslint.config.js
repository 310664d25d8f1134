const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory of src/ may import from its own layer and from those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services'],
  ['api'],
  ['i18n'],
  ['domain'],
  ['styles', 'config', 'utils'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: ['./App.js', ...toPaths(LAYERS.flat())],
    from: './src/device',
    message: 'Use the `device` object.',
  },
  { target: ['./App.js', './index.js', './src'], from: ['./dev', './tests'] },
];

// `react/jsx-no-literals` covers children. These selectors cover the props and dialog options that hold text.
const TEXT_NAME =
  '/^(aria-label|hint|label|message|note|placeholder|subtitle|title|\\w+(Caption|Label|Title))$/';
const TEXT_OWNER = `:matches(JSXAttribute[name.name=${TEXT_NAME}], Property[key.name=${TEXT_NAME}])`;
const BRANCH = ':matches(ConditionalExpression, LogicalExpression)';
const TEXT_LITERAL =
  ':matches(Literal[value=/\\S/], TemplateLiteral:has(> TemplateElement[value.raw=/[A-Za-z]/]))';

const untranslatedTextRestrictions = [
  `${TEXT_OWNER} > ${TEXT_LITERAL}.value`,
  `${TEXT_OWNER} > JSXExpressionContainer > ${TEXT_LITERAL}`,
  `${TEXT_OWNER} > ${BRANCH} > ${TEXT_LITERAL}`,
  `${TEXT_OWNER} > JSXExpressionContainer > ${BRANCH} > ${TEXT_LITERAL}`,
].map((selector) => ({ selector, message: 'Pass text through `t()`.' }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'server', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': ['error', ...untranslatedTextRestrictions],
    },
  },
  {
    files: ['src/{services,api,domain}/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,plugins,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures take an empty destructuring pattern.
    rules: { 'no-empty-pattern': 'off' },
  },
]);
