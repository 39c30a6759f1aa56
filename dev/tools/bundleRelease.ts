import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { parseApiBaseUrl } from '@/utils/apiBaseUrl';
import { BYTES_PER_MEGABYTE } from '@/utils/units';

/** Builds the phone release bundles as the native builds do, without either SDK. */

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (binaryPath === undefined) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  return join('node_modules/hermes-compiler/hermesc', binaryPath);
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources
    .map(source => relative('.', resolve(source)))
    .filter(source => /^(dev|test)[\\/]/.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The release bundle includes ${developmentModules.join(', ')}.`);
  }
}

function bundlePlatform(platform: string): void {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const metroArguments = [
    ...['node_modules/react-native/cli.js', 'bundle'],
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ];
  execFileSync(process.execPath, metroArguments, { stdio: 'inherit' });
  assertNoDevelopmentModules(sourceMapPath);

  const hermescArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(getHermescPath(), hermescArguments, { stdio: 'inherit' });
  const sizeMegabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${sizeMegabytes.toFixed(1)} MB`);
}

const apiBaseUrl = parseApiBaseUrl(process.env.API_BASE_URL);
console.log(`Sync server: ${apiBaseUrl ?? 'none (API_BASE_URL is unset)'}`);
PLATFORMS.forEach(bundlePlatform);
