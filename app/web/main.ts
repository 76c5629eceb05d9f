import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';

createRoot(document.getElementById('root')!).render(createElement(App));
// Browsers offer service workers only on https and loopback.
void navigator.serviceWorker?.register('/offline-worker.js');
