import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.ts', 'src/test/**'];

export default defineConfig(eslint.configs.recommended, typescriptEslint.configs.strict, {
  files: ['src/**/*.ts'],
  ignores: testFiles,
  languageOptions: {
    parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
  },
  rules: {
    '@typescript-eslint/no-floating-promises': 'error',
    '@typescript-eslint/no-misused-promises': 'error',
    'no-restricted-properties': [
      'error',
      { property: 'transaction', message: 'Use runTransaction from db/database.ts.' },
    ],
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['**/dev/**', '**/test/**'], message: 'src/ must run without dev/ and test/.' },
        ],
      },
    ],
  },
});
