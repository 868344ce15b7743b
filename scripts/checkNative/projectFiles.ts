import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** File contents by POSIX path, relative to the repository root. */
export type ProjectFiles = ReadonlyMap<string, string>;

const SOURCE_DIRECTORIES = ['android', 'assets/fonts', 'ios'];
const IGNORED_NAME = /^(\..*|build|DerivedData|Pods|xcuserdata)$/;

function listDirectory(rootDirectory: string, directory: string): string[] {
  return readdirSync(path.join(rootDirectory, directory), {
    withFileTypes: true,
  })
    .filter(entry => !IGNORED_NAME.test(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? listDirectory(rootDirectory, entryPath)
        : [entryPath];
    });
}

export function readProjectFiles(rootDirectory: string): ProjectFiles {
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    listDirectory(rootDirectory, directory),
  );
  return new Map(
    filePaths.map(filePath => [
      filePath,
      readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    ]),
  );
}

export function listPaths(files: ProjectFiles, pathPattern: RegExp): string[] {
  return [...files.keys()].filter(filePath => pathPattern.test(filePath));
}

export function getText(files: ProjectFiles, filePath: string): string {
  const text = files.get(filePath);
  if (text === undefined) {
    throw new Error(`File not found: filePath=${filePath}`);
  }
  return text;
}

/** Whether `entryPath` is a file, or a directory that contains one. */
export function hasPath(files: ProjectFiles, entryPath: string): boolean {
  return (
    files.has(entryPath) ||
    [...files.keys()].some(filePath => filePath.startsWith(`${entryPath}/`))
  );
}
