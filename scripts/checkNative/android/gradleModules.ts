import { findCaptures } from '../findCaptures';
import { getText, type ProjectFiles } from '../projectFiles';

export interface GradleModule {
  name: string;
  namespace: string;
  /** The module's own name and those of the project modules that it depends on. */
  visibleModuleNames: string[];
}

export function readGradleModules(files: ProjectFiles): GradleModule[] {
  return findCaptures(
    getText(files, 'android/settings.gradle'),
    /^include\b(.+)/gm,
  )
    .flatMap(argumentList => findCaptures(argumentList, /:(\w+)/g))
    .map(name => {
      const script = getText(files, `android/${name}/build.gradle`);
      const [namespace] = findCaptures(script, /namespace[ =]+["']([\w.]+)/g);
      const dependencyNames = findCaptures(
        script,
        /project\(["']:(\w+)["']\)/g,
      );
      return {
        name,
        namespace,
        visibleModuleNames: [name, ...dependencyNames],
      };
    });
}
