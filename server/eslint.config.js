import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts'];
const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code does not import from dev/, test/ or bench/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [developmentImports, ...patterns]}]},
  };
}

export default defineConfig(
  {ignores: ['dist', 'build']},
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  restrictImports(['src/**'], []),
  restrictImports(
    ['src/domain/**'],
    [
      {
        regex: '^(?!\\./|decimal\\.js$)',
        message: 'domain/ runs on the phone too and imports only decimal.js.',
      },
    ],
  ),
  restrictImports(
    ['src/extraction/**'],
    [
      {
        group: ['**/modules/**', '**/http/**', '**/db/**', 'pg', 'express'],
        message: 'extraction/ does not depend on HTTP or the database.',
      },
    ],
  ),
  restrictImports(
    ['src/modules/**/{queries,*Queries}.ts'],
    [
      {
        group: ['**/*service.ts', '**/*Service.ts', '**/routes.ts'],
        message: 'Queries do not call services or routes.',
      },
    ],
  ),
  {
    files: ['src/modules/**'],
    ignores: ['src/modules/**/{queries,*Queries}.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="query"], CallExpression[callee.name=/^query(Row|Rows|OptionalRow)$/]',
          message: 'SQL belongs in queries.ts or a *Queries.ts file.',
        },
      ],
    },
  },
);
