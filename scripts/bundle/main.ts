// Builds both release bundles into build/ and compiles them to Hermes bytecode.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentModules } from './findDevelopmentModules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ENTRY_PATH = path.join(PROJECT_DIRECTORY, 'index.js');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Returns the bundle's path. Its source map has the suffix `.map`. */
function buildBundle(platform: string): string {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'build/bundle',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds also leave minification to Hermes.
    '--minify=false',
    `--entry-file=${ENTRY_PATH}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function assertReleaseModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`Invalid source map: expected source ${ENTRY_PATH}`);
  }
  const modulePaths = findDevelopmentModules(sources, PROJECT_DIRECTORY);
  if (modulePaths.length > 0) {
    throw new Error(
      `Development modules in the release bundle: ${modulePaths.join(', ')}`,
    );
  }
}

/** Returns the bytecode's path. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    // `-w` hides the warning about each global that React Native supplies.
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  assertReleaseModules(`${bundlePath}.map`);
  const megabyteCount = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(1)} MB of Hermes bytecode`);
}
