import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const COMPONENT_OR_HOOK_FILE = /(\.tsx|\/use\w+\.ts)$/;

/** Applies the React Compiler, as `babel.config.js` does for phones. Vite then strips the types. */
export const reactCompilerPlugin: Plugin = {
  name: 'react-compiler',
  enforce: 'pre',
  // It would add several seconds to the dev server's first page load.
  apply: 'build',
  transform: {
    filter: { id: { include: COMPONENT_OR_HOOK_FILE, exclude: /\/node_modules\// } },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['babel-plugin-react-compiler'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};
