import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const NON_PRODUCTION_IMPORTS = {
  regex: '^@wayfinch/(dev-|test|bench)|^\\..*/(dev|test|bench)/',
  message: 'Production code imports nothing from dev/, test/ or bench/.',
};

const CONCRETE_CLIENT_IMPORTS = {
  regex: '^\\..*/(native/|clients/(openAi/|platformLinks/|smtpMailer))',
  message: 'Only entry points import native adapters and concrete clients.',
};

/** Forbids `files` to import values from the directories `layerNames`. */
function restrictLayers(files, layerNames) {
  const layerImports = {
    regex: `^\\..*/(${layerNames.join('|')})/`,
    allowTypeImports: true,
    message: `This layer must not import from: ${layerNames.join(', ')}.`,
  };
  return restrictImports(files, [NON_PRODUCTION_IMPORTS, CONCRETE_CLIENT_IMPORTS, layerImports]);
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'test-results']),
  eslint.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Playwright reads the dependencies of a fixture from its object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{mobile,dev/preview,dev/phone,test/screens}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: ['tsconfig.app.json'] } },
  },
  restrictImports(
    ['common/src/**'],
    [{ regex: '^(@wayfinch/|node:|react)', message: 'common/ runs in both the app and the API.' }],
  ),
  restrictImports(
    ['{backend,mobile}/src/**/*.{ts,tsx}'],
    [NON_PRODUCTION_IMPORTS, CONCRETE_CLIENT_IMPORTS],
  ),
  restrictImports(['backend/src/server.ts', 'mobile/index.ts'], [NON_PRODUCTION_IMPORTS]),
  restrictLayers(['backend/src/{routes,realtime,jobs}/**'], ['models']),
  restrictLayers(['backend/src/services/**'], ['routes', 'middleware']),
  restrictLayers(['backend/src/models/**'], ['routes', 'services']),
  restrictLayers(['backend/src/itinerary/**'], ['routes', 'services', 'models', 'database']),
  restrictLayers(['mobile/src/{components,hooks}/**'], ['screens']),
  restrictLayers(['mobile/src/stores/**'], ['screens', 'components', 'hooks']),
  restrictLayers(['mobile/src/services/**'], ['screens', 'components', 'hooks', 'stores']),
);
