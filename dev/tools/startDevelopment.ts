import { spawnSync } from 'node:child_process';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { API_PORT, METRO_PORT, PREVIEW_PORT } from './ports';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const APP_COMMANDS: ConcurrentlyCommandInput[] = [
  { name: 'preview', command: 'npm run --silent preview -- --logLevel warn' },
  { name: 'metro', command: `npm run --silent start -- --port ${METRO_PORT} --no-interactive` },
];

/** Exits with one line of advice when PostgreSQL is unreachable. The other commands carry on. */
const SERVER_COMMAND: ConcurrentlyCommandInput = {
  name: 'server',
  command: 'poetry -C server run python -m dev',
  env: { PORT: String(API_PORT), PYTHONUNBUFFERED: '1' },
};

function hasServerPackages(): boolean {
  const importCheck = ['-C', 'server', 'run', 'python', '-c', 'import flask'];
  return spawnSync('poetry', importCheck, { stdio: 'ignore' }).status === 0;
}

function printAddresses(hasServer: boolean): void {
  const serverStatus = hasServer
    ? `http://localhost:${API_PORT}`
    : 'not started. Run `poetry -C server install`, then `npm run dev` again, to try sync.';

  console.log(`
  Nozzlebook        ${PREVIEW_URL}/
  Sample logbook    ${PREVIEW_URL}/?scenario=sample
  Metro (phones)    http://localhost:${METRO_PORT}
  Sync server       ${serverStatus}

  Ctrl-C stops everything.
`);
}

function startDevelopment(): void {
  const hasServer = hasServerPackages();
  printAddresses(hasServer);

  const commands = hasServer ? [...APP_COMMANDS, SERVER_COMMAND] : APP_COMMANDS;
  concurrently(commands, { prefix: 'name', prefixColors: 'auto' }).result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment();
