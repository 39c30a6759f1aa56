import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The part of react-native-fs that the adapters use, on a temporary directory. */

export const rootPath = fs.mkdtempSync(join(tmpdir(), 'nozzlebook-'));
export const DocumentDirectoryPath = `${rootPath}/Documents`;
export const CachesDirectoryPath = `${rootPath}/Caches`;

export function deleteAllFiles() {
  fs.rmSync(rootPath, { recursive: true, force: true });
}

/** Creates a file at `relativePath` and returns its absolute path. */
export function createFile(relativePath: string, contents: string) {
  const path = join(rootPath, relativePath);
  fs.mkdirSync(join(path, '..'), { recursive: true });
  fs.writeFileSync(path, contents);
  return path;
}

/** Returns the relative path of every file. */
export function listFiles() {
  const paths = fs.existsSync(rootPath) ? fs.readdirSync(rootPath, { recursive: true }) : [];
  return paths.filter(path => fs.statSync(join(rootPath, String(path))).isFile()).sort();
}

export const exists = async (path: string) => fs.existsSync(path);
export const mkdir = async (path: string) => void fs.mkdirSync(path, { recursive: true });
export const stat = async (path: string) => ({ size: fs.statSync(path).size });
export const readDir = async (path: string) => fs.readdirSync(path).map(name => ({ name }));
export const readFile = async (path: string) => fs.readFileSync(path, 'base64');

/** Like the library, rejects when `path` is missing. */
export const unlink = async (path: string) => fs.rmSync(path, { recursive: true });

export const appendFile = jest.fn(async (path: string, base64: string) =>
  fs.appendFileSync(path, base64, 'base64'),
);

/** As on iOS, rejects when `destinationPath` exists. */
export async function moveFile(path: string, destinationPath: string) {
  if (fs.existsSync(destinationPath)) {
    throw new Error('An item with the same name already exists.');
  }
  fs.renameSync(path, destinationPath);
}

/** As on Android, rejects at the end of the file. As on iOS, a `length` of 0 reads it all. */
export const read = jest.fn(async (path: string, length: number, position: number) => {
  const bytes = fs.readFileSync(path);
  if (position >= bytes.length) {
    throw new Error(`length=${length}; regionStart=0; regionLength=-1`);
  }
  return bytes.subarray(position, length === 0 ? undefined : position + length).toString('base64');
});
