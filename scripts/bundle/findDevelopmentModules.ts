import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];

/** Returns the project-relative paths that a release bundle must not hold. */
export function findDevelopmentModules(
  modulePaths: string[],
  projectDirectory: string,
): string[] {
  return modulePaths
    .map(modulePath => path.relative(projectDirectory, modulePath))
    .filter(relativePath => {
      const segments = relativePath.split(path.sep);
      return (
        DEVELOPMENT_DIRECTORIES.includes(segments[0]) ||
        (segments[0] === 'src' && segments.includes('__tests__'))
      );
    });
}
