import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

/** Forbids imports from `dev/` and from the `src/` layers named in `higherLayers`. */
function restrictImports(directory, higherLayers) {
  const layerPatterns = higherLayers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: `${directory} must not depend on src/${layer}.`,
  }));
  const developmentPattern = {
    regex: '^(\\.\\.?/)+(dev|test)/|^react-(dom|native-web)',
    message: 'Release code must not import development code.',
  };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentPattern, ...layerPatterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'output', 'src/api/schema.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports('src', []),
  restrictImports('src/api', ['features', 'navigation', 'components']),
  restrictImports('src/components', ['features', 'navigation', 'api']),
  restrictImports('src/store', ['features', 'navigation', 'components']),
  restrictImports('src/platform', ['features', 'navigation', 'components', 'api', 'store']),
  restrictImports('src/theme', ['features', 'navigation', 'components', 'api', 'store']),
  restrictImports('src/lib', ['features', 'navigation', 'components', 'api', 'store']),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a color token from src/theme.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|Touchable)/]:not(:has(JSXAttribute[name.name=/^(role|accessibilityRole)$/]))',
          message: 'A pressable element needs an accessibility role.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(TextInput|Switch)$/]:not(:has(JSXAttribute[name.name="aria-label"]))',
          message: 'An input element needs an aria-label.',
        },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
