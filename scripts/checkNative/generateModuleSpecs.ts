import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findCaptures } from './findCaptures';
import { parseDeclaredSelectors } from './ios/selectors';

interface ModuleNames {
  /** The generated protocol or abstract class, such as `NativeBillingSpec`. */
  typeName: string;
  /** The name that JavaScript requests, such as `DoorpinBilling`. */
  moduleName: string;
}

export interface IosModuleSpec extends ModuleNames {
  /** The entry of `codegenConfig.ios.modulesProvider`, if there is one. */
  className: string | undefined;
  selectors: string[];
  emitterNames: string[];
}

export interface AndroidModuleSpec extends ModuleNames {
  methodNames: string[];
  emitterNames: string[];
}

/** What the generated code requires of each platform's implementations. */
export interface ModuleSpecs {
  ios: IosModuleSpec[];
  android: AndroidModuleSpec[];
}

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const IOS_DIRECTORY = 'build/generated/ios/ReactCodegen';
// Unlike Gradle, the standalone script ignores `javaPackageName`.
const JAVA_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

function readText(directory: string, filePath: string): string {
  return readFileSync(path.join(directory, filePath), 'utf8');
}

function runCodegen(rootDirectory: string, outputDirectory: string): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [CODEGEN_SCRIPT, '-p', rootDirectory, '-t', 'all', '-o', outputDirectory],
    { cwd: rootDirectory, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`Codegen failed: status=${status}\n${stdout}${stderr}`);
  }
}

function listModules(specDirectory: string): ModuleNames[] {
  return readdirSync(specDirectory)
    .filter(fileName => /^Native\w+\.ts$/.test(fileName))
    .map(fileName => {
      const source = readText(specDirectory, fileName);
      const [moduleName] = findCaptures(source, /<Spec>\(\s*'(\w+)'/g);
      return { typeName: fileName.replace('.ts', 'Spec'), moduleName };
    });
}

function readIosSpec(directory: string, names: ModuleNames): IosModuleSpec {
  const header = readText(directory, 'DoorpinSpecs/DoorpinSpecs.h');
  const providers = readText(directory, 'RCTModuleProviders.mm');
  const [protocol, baseClass] = findCaptures(
    header,
    new RegExp(`@\\w+ ${names.typeName}(?:Base)? (.*?)@end`, 'gs'),
  );
  const providerPattern = new RegExp(`@"${names.moduleName}": @"(\\w+)"`, 'g');
  return {
    ...names,
    className: findCaptures(providers, providerPattern).at(0),
    selectors: parseDeclaredSelectors(protocol),
    emitterNames: findCaptures(baseClass, /\(void\)(emit\w+)/g),
  };
}

function readAndroidSpec(
  directory: string,
  names: ModuleNames,
): AndroidModuleSpec {
  const javaClass = readText(directory, `${names.typeName}.java`);
  return {
    ...names,
    methodNames: findCaptures(javaClass, /public abstract .+ (\w+)\(/g),
    emitterNames: findCaptures(javaClass, /void (emit\w+)\(/g),
  };
}

/**
 * Runs React Native's codegen, which omits a module whose name ends with the
 * other platform's. Throws when codegen fails.
 */
export function generateModuleSpecs(rootDirectory: string): ModuleSpecs {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'doorpin-codegen-'));
  const iosDirectory = path.join(outputDirectory, IOS_DIRECTORY);
  const javaDirectory = path.join(outputDirectory, JAVA_DIRECTORY);
  try {
    runCodegen(rootDirectory, outputDirectory);
    const modules = listModules(path.join(rootDirectory, 'src/native/specs'));
    return {
      ios: modules
        .filter(names => !names.moduleName.endsWith('Android'))
        .map(names => readIosSpec(iosDirectory, names)),
      android: modules
        .filter(names => !names.moduleName.endsWith('IOS'))
        .map(names => readAndroidSpec(javaDirectory, names)),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
