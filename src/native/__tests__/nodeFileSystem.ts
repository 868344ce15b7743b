// Implements part of react-native-fs on a directory that each test recreates.

import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const TemporaryDirectoryPath = `${tmpdir()}/doorpin-test-${process.pid}`;

beforeEach(() => mkdir(TemporaryDirectoryPath));
afterEach(() => unlink(TemporaryDirectoryPath));

export const { appendFile, stat, writeFile } = fs;

export function copyFile(source: string, destinationPath: string) {
  return fs.copyFile(source.replace('file://', ''), destinationPath);
}

export function mkdir(path: string) {
  return fs.mkdir(path, { recursive: true });
}

export async function read(path: string, byteCount: number, offset: number) {
  const content = await fs.readFile(path);
  return content.toString('base64', offset, offset + byteCount);
}

export async function readDir(directoryPath: string) {
  const names = await fs.readdir(directoryPath);
  return names.map(name => ({ name, path: `${directoryPath}/${name}` }));
}

export function unlink(path: string) {
  return fs.rm(path, { recursive: true });
}
