import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** A run uses this port and the next two. Runs with different bases share nothing. */
export const PORT_BASE = Number(process.env.E2E_PORT_BASE ?? 5300);

export const PORTS = { preview: PORT_BASE, api: PORT_BASE + 1, desktop: PORT_BASE + 2 };

/** `E2E_PREVIEW_URL` names a preview that is already running, which is then not built. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PORTS.preview}`;
export const API_URL = `http://localhost:${PORTS.api}`;
export const DESKTOP_URL = `http://localhost:${PORTS.desktop}`;

export const BUILD_DIRECTORY = resolve(PROJECT_DIRECTORY, `.cache/e2e-${PORT_BASE}`);

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
