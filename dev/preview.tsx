import { createRoot } from 'react-dom/client';

import '../global.css';
import './browser/fonts.css';
import './browser/fontScale.css';
import './browser/bottomSheetShims';
import './simulator/phone.css';
import './simulator/panel.css';
import { openBrowserPhone } from './browser/openBrowserPhone';
import { Simulator } from './simulator/Simulator';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('Missing element: id=root');
}

const browserPhone = await openBrowserPhone();
window.fakePhone = browserPhone.phone;
createRoot(container).render(<Simulator {...browserPhone} />);
