// Generates the native icon assets from src/styles/appIcons.ts.
import { writeAndroidIcons } from './writeAndroidIcons';
import { writeIosIcons } from './writeIosIcons';

Promise.all([writeIosIcons(), writeAndroidIcons()]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
