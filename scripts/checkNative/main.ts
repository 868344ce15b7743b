import path from 'node:path';

import { checkProjects } from './checkProjects';
import { generateModuleSpecs } from './generateModuleSpecs';
import { readProjectFiles } from './projectFiles';

const rootDirectory = path.resolve(__dirname, '../..');
const files = readProjectFiles(rootDirectory);
const specs = generateModuleSpecs(rootDirectory);
const errors = checkProjects(files, specs);

errors.forEach(error => console.error(error));
console.log(
  `Checked ${files.size} files, ${specs.ios.length} iOS modules and ${specs.android.length} Android modules: ${errors.length} errors`,
);
process.exitCode = errors.length === 0 ? 0 : 1;
