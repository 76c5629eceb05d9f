import NetInfo from '@react-native-community/netinfo';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {followBackButton} from './back-button';
import {pressWithKeys} from './keys';

createRoot(document.getElementById('root')!).render(createElement(App));
followBackButton();
pressWithKeys();
// NetInfo ignores these two events in any browser that can describe its connection.
['online', 'offline'].forEach(change => addEventListener(change, () => NetInfo.refresh()));
// Browsers offer service workers only on https and loopback.
void navigator.serviceWorker?.register('/offline-worker.js');
