import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {followBackButton} from './back-button';
import {pressWithKeys} from './keys';

createRoot(document.getElementById('root')!).render(createElement(App));
followBackButton();
pressWithKeys();
// Browsers offer service workers only on https and loopback.
void navigator.serviceWorker?.register('/offline-worker.js');
