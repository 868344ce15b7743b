import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** Runs the Babel plugin that `nativewind/babel` applies in the phone bundle. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          compact: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [createWorkletsPlugin(), rnw({ jsxImportSource: 'nativewind' })],
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: { rolldownOptions: { plugins: [createWorkletsPlugin()] } },
});
