const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const sourceFiles = ['index.ts', 'app/**', 'src/**'];
const testFiles = ['**/*.test.{ts,tsx}', 'src/test/**'];

// Imports point one way: app → features → components → ui → theme.
const layers = ['app', 'src/features', 'src/components', 'src/ui', 'src/theme'];
const featureNames = readdirSync(`${__dirname}/src/features`);
const importZones = [
  ...layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) })),
  ...featureNames.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'A feature never imports another; compose them in app/.',
  })),
  { target: ['src/api', 'src/lib', 'src/store', 'src/services'], from: layers.slice(0, 3) },
  { target: ['index.ts', 'app', 'src'], from: ['dev', 'e2e', 'server', 'src/test'] },
];

const hermesMessage = 'Hermes lacks this, although Node and Chromium have it.';
const browserMessage = 'Browser code belongs in dev/browser, behind PlatformServices.';
const phoneOnlySyntax = [
  { selector: "Literal[value='web'], Property[key.name='web']", message: browserMessage },
  { selector: "Property[key.name='notation']", message: hermesMessage },
  {
    selector: "JSXAttribute[name.name='maxLength']",
    message: 'maxLength counts UTF-16 units and breaks CJK composition; use a text rule.',
  },
];
const colorLiteralSyntax = {
  selector:
    'Literal[value=/^#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(/i], TemplateElement[value.raw=/#[0-9a-f]{6}|(rgb|hsl)a?\\(/i]',
  message: 'Colors are defined in src/theme.',
};

module.exports = defineConfig(
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks these, and the rules would parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: sourceFiles,
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: browserMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: hermesMessage,
          }),
        ),
        ...['formatToParts', 'toSorted', 'toWellFormed', 'groupBy'].map((property) => ({
          property,
          message: hermesMessage,
        })),
      ],
      'no-restricted-syntax': ['error', ...phoneOnlySyntax, colorLiteralSyntax],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...phoneOnlySyntax] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: [...testFiles, 'dev/platformServices.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
);
