import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewDevice} from './previewDevice';
import {cancelClicksAfterDrag} from './touchEmulation';
import './phone.css';

cancelClicksAfterDrag();

const device = await createPreviewDevice();

// The control panel, the browser test and the screenshot script drive the fakes through this.
window.previewDevice = device;

createRoot(document.getElementById('root')).render(
  <App services={device.services} />,
);
