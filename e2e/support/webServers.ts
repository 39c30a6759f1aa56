import {
  API_URL,
  BUILD_DIRECTORY,
  DESKTOP_URL,
  PORT_BASE,
  PORTS,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
} from './environment';

const STARTUP_TIMEOUT_MS = 180_000;

function createViteServer(name: 'preview' | 'desktop', configPath: string, url: string) {
  const options = `--config ${configPath} --outDir "${BUILD_DIRECTORY}/${name}" --logLevel error`;
  return {
    command: `npx vite build ${options} && npx vite preview ${options} --port ${PORTS[name]} --strictPort`,
    url,
    env: { API_BASE_URL: API_URL, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  };
}

/**
 * Returns `DATABASE_URL` with a suffix on the database's name. The dev server creates that database.
 * A fixed name would be shared by two roles on one server, and only its owner can read it.
 */
function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/nozzlebook_dev');
  url.pathname += `_e2e_${PORT_BASE}`;
  return url.href;
}

export const API_SERVER_ENVIRONMENT = { PORT: String(PORTS.api), DATABASE_URL: getDatabaseUrl() };

const WEB_SERVERS = {
  preview: {
    ...createViteServer('preview', 'dev/browser/vite.config.mts', PREVIEW_URL),
    reuseExistingServer: process.env.E2E_PREVIEW_URL !== undefined,
  },
  desktop: createViteServer('desktop', 'desktop/vite.config.mts', DESKTOP_URL),
  api: {
    command: 'poetry -C server run python -m dev',
    url: `${API_URL}/health`,
    env: API_SERVER_ENVIRONMENT,
  },
};

/** Returns the servers in `E2E_SERVERS`, a comma-separated subset of `preview,desktop,api`. */
export function getWebServers() {
  const selectedNames = process.env.E2E_SERVERS?.split(',') ?? Object.keys(WEB_SERVERS);
  return Object.entries(WEB_SERVERS)
    .filter(([name]) => selectedNames.includes(name))
    .map(([name, server]) => ({
      ...server,
      name,
      cwd: PROJECT_DIRECTORY,
      timeout: STARTUP_TIMEOUT_MS,
    }));
}
