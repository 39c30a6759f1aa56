import { resolve } from 'node:path';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { createBaseConfig, PROJECT_DIRECTORY } from '../../desktop/vite/createBaseConfig.mjs';
import { parseApiBaseUrl } from '../../src/utils/apiBaseUrl';
import { API_PORT, PREVIEW_PORT } from '../tools/ports';

export default defineConfig(({ mode }) => {
  const apiBaseUrl = parseApiBaseUrl(process.env.API_BASE_URL ?? `http://localhost:${API_PORT}`);
  const previewConfig: UserConfig = {
    root: import.meta.dirname,
    clearScreen: false,
    server: { port: PREVIEW_PORT, strictPort: true },
    build: { outDir: resolve(PROJECT_DIRECTORY, 'dist/preview') },
  };
  return mergeConfig(createBaseConfig({ mode, apiBaseUrl }), previewConfig);
});
