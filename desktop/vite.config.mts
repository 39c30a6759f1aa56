import { resolve } from 'node:path';
import { defineConfig, mergeConfig, type Plugin, type UserConfig } from 'vite';
import { VitePWA, type ManifestOptions } from 'vite-plugin-pwa';
import { DARK_PALETTE } from '../src/theme/colors';
import { parseApiBaseUrl } from '../src/utils/apiBaseUrl';
import { BYTES_PER_MEGABYTE } from '../src/utils/units';
import { createBaseConfig, PROJECT_DIRECTORY } from './vite/createBaseConfig.mjs';
import { createContentSecurityPolicy } from './vite/createContentSecurityPolicy';

const MANIFEST: Partial<ManifestOptions> = {
  id: '/',
  name: 'Nozzlebook',
  short_name: 'Nozzlebook',
  description: 'A 3D printing logbook that works offline.',
  lang: 'en-GB',
  display: 'standalone',
  background_color: DARK_PALETTE.colors.background,
  theme_color: DARK_PALETTE.colors.surface,
  // One window owns the logbook, so launching the app again focuses that window.
  launch_handler: { client_mode: 'focus-existing' },
  icons: [
    { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
    {
      src: '/icons/icon-maskable-512.png',
      sizes: '512x512',
      type: 'image/png',
      purpose: 'maskable',
    },
  ],
};

function createPolicyPlugin(apiBaseUrl: string | null): Plugin {
  const attrs = {
    'http-equiv': 'Content-Security-Policy',
    content: createContentSecurityPolicy(apiBaseUrl),
  };
  return {
    name: 'content-security-policy',
    transformIndexHtml: () => [{ tag: 'meta', attrs, injectTo: 'head-prepend' }],
  };
}

export default defineConfig(({ mode }) => {
  const apiBaseUrl = parseApiBaseUrl(process.env.API_BASE_URL);
  const desktopConfig: UserConfig = {
    root: import.meta.dirname,
    build: { outDir: resolve(PROJECT_DIRECTORY, 'dist/desktop') },
    plugins: [
      createPolicyPlugin(apiBaseUrl),
      VitePWA({
        registerType: 'prompt',
        injectRegister: false,
        manifest: MANIFEST,
        workbox: {
          globPatterns: ['**/*.{html,js,mjs,css,wasm,woff2,png,svg}'],
          maximumFileSizeToCacheInBytes: 8 * BYTES_PER_MEGABYTE,
        },
      }),
    ],
  };
  return mergeConfig(createBaseConfig({ mode, apiBaseUrl }), desktopConfig);
});
