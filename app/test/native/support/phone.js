// Runs parts of the app in Node as a phone would resolve them, so that they can meet the real server.
const {EventEmitter} = require('node:events');
const {join} = require('node:path');
const {compileFunction} = require('node:vm');
const axios = require('axios');
const {buildSync} = require('esbuild');

const PURCHASES = `
  import {QueryClientProvider} from '@tanstack/react-query';
  import {create} from 'react-test-renderer';
  import {useStoreReconciliation} from './features/billing/useStoreReconciliation';
  import {queryClient} from './features/cache/queryClient';
  export {billingFor} from './features/billing/billing';
  export {reconcile} from './features/billing/reconcile';
  export {adoptSession} from './features/profile/profileApi';
  export {endSession} from './features/session/endSession';

  const SignedIn = () => useStoreReconciliation();
  export const mount = () =>
    create(<QueryClientProvider client={queryClient}><SignedIn /></QueryClientProvider>);
`;
const GLOBALS = ['process', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];

function compile(entry) {
  const [{text}] = buildSync({
    stdin: {contents: entry, loader: 'jsx', resolveDir: join(__dirname, '../../../src')},
    bundle: true,
    write: false,
    platform: 'node',
    jsx: 'automatic',
    define: {'process.env.NODE_ENV': '"production"'},
    external: ['*react-native', 'react-native-*', '@react-native*', 'axios'],
  }).outputFiles;
  return compileFunction(text, ['module', 'require', ...GLOBALS]);
}

/** A phone's storage. Each `open` is a new process, and what an earlier one still writes is lost. */
function newDisk(stored = {}) {
  const replies = {};
  let newest;
  function open() {
    const process = (newest = {});
    const storage = values => {
      const setMany = async entries => process === newest && Object.assign(values, entries);
      const removeMany = async keys =>
        process === newest && keys.forEach(key => delete values[key]);
      return {
        getItem: async key => values[key] ?? null,
        getMany: async () => ({...values}),
        getAllKeys: async () => Object.keys(values),
        setItem: (key, value) => setMany({[key]: value}),
        setMany,
        removeMany,
        clear: () => removeMany(Object.keys(values)),
      };
    };
    return {...storage(stored), createAsyncStorage: () => storage(replies)};
  }
  return {open};
}

/** A long wait ends only when a test calls `waitOut` with its length. */
function heldTimers() {
  const held = new Set();
  function start(work, ms) {
    const timer = ms >= 500 ? {work, ms} : setTimeout(work, ms);
    held.add(timer);
    return timer;
  }
  const stop = timer => held.delete(timer) && clearTimeout(timer);
  const waitOut = ms => [...held].filter(timer => timer.ms === ms).map(({work}) => work()).length;
  return {start, stop, waitOut};
}

/**
 * A fresh process of the app. `network.before` and `network.after` see each request's config before it
 * goes and after the server has answered, and may throw or hang.
 */
function launch(evaluate, OS, storeModule, serverUrl, disk = newDisk().open()) {
  const device = new EventEmitter();
  const timers = heldTimers();
  const app = {device, waitOut: timers.waitOut, network: {}, toasts: [], reports: []};

  function createClient(options) {
    const client = axios.create({...options, proxy: false});
    client.interceptors.request.use(async config => {
      await app.network.before?.(config);
      return config;
    });
    client.interceptors.response.use(async reply => {
      await app.network.after?.(reply.config);
      return reply;
    });
    return client;
  }
  function listen(event, listener) {
    device.on(event, listener);
    return () => device.off(event, listener);
  }
  const standIns = {
    axios: {create: createClient},
    'react-native': {
      Platform: {OS},
      AppState: {addEventListener: (_change, listener) => ({remove: listen('appState', listener)})},
      TurboModuleRegistry: {getEnforcing: () => storeModule},
    },
    '@react-native-community/netinfo': {
      configure() {},
      addEventListener: listener => listen('connection', listener),
    },
    '@react-native-async-storage/async-storage': disk,
    '@bugsnag/react-native': {start() {}, setUser() {}, notify: ({name}) => app.reports.push(name)},
    'react-native-toast-message': {show: ({text1}) => app.toasts.push(text1)},
  };
  const env = {BIDFINDER_SERVER_URL: serverUrl, BUGSNAG_API_KEY: 'key'};
  const loaded = {exports: {}};
  const {start, stop} = timers;
  evaluate(loaded, name => standIns[name] ?? require(name), {env}, start, stop, start, stop);
  return Object.assign(app, loaded.exports);
}

/** Gives the function that launches `entry`, which is JSX that imports from the app's source. */
function appLoader(entry) {
  let evaluate;
  return (...options) => launch((evaluate ??= compile(entry)), ...options);
}

module.exports = {appLoader, newDisk, loadApp: appLoader(PURCHASES)};
