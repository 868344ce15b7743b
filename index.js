import './src/native/polyfills';
import './global.css';

import { createNativeServices } from './src/native/createNativeServices';
import { startApp } from './src/native/startApp';

startApp(createNativeServices());
