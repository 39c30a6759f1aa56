import { resolve } from 'node:path';
import type { UserConfig } from 'vite';
import { reactCompilerPlugin } from './reactCompilerPlugin.mjs';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

/** Libraries publish their browser code as `.web.js` files. The app itself has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

interface BaseConfigOptions {
  mode: string;
  apiBaseUrl: string | null;
}

/** Returns the Vite settings that run the React Native app in a browser. */
export function createBaseConfig({ mode, apiBaseUrl }: BaseConfigOptions): UserConfig {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };

  return {
    plugins: [reactCompilerPlugin],
    publicDir: resolve(PROJECT_DIRECTORY, 'desktop/public'),
    define: { ...define, 'process.env.API_BASE_URL': JSON.stringify(apiBaseUrl ?? '') },
    resolve: {
      alias: { '@': resolve(PROJECT_DIRECTORY, 'src'), 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Pre-bundling would separate sqlite-wasm from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      // The dependency scan does not enter workers.
      include: ['comlink'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    worker: { format: 'es' },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      // An inlined font would be a data: URL, which the content security policy refuses.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 3000,
      // Libraries mark modules with 'use client', which has no meaning in this build.
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}
