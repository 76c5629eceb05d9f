// The app's own storage, outbox and refresh code, twice over, against the real server.
const assert = require('node:assert/strict');
const {after, before, test} = require('node:test');
const {isDeepStrictEqual} = require('node:util');
const fc = require('fast-check');
const {appLoader, newDisk} = require('./support/phone');

const loadApp = appLoader(`
  import {QueryClientProvider} from '@tanstack/react-query';
  import {Provider} from 'react-redux';
  import {create} from 'react-test-renderer';
  import {PersistGate} from 'redux-persist/integration/react';
  import {useFreshScreens} from './features/cache/freshness';
  import {queryClient} from './features/cache/queryClient';
  import {useProfile} from './features/profile/profileApi';
  import {useRegistration} from './features/registration/registrationApi';
  import {useStepNotes} from './features/registration/useStepNotes';
  import {useSaves} from './features/saved/savedApi';
  import {useSyncing} from './features/session/useSyncing';
  import {persistor, store} from './store/deviceStore';
  export {refreshNow} from './features/cache/freshness';
  export {setPreference} from './features/profile/profileApi';
  export {saveDraft} from './features/registration/noteDrafts';
  export {saveStatus} from './features/registration/registrationApi';
  export {setSaved} from './features/saved/savedApi';

  function Screen({onDraw}) {
    useFreshScreens();
    useSyncing();
    const {steps} = useRegistration();
    const notes = [useStepNotes(steps[0]), useStepNotes(steps[1])];
    onDraw({steps, notes, saved: useSaves().saved, profile: useProfile().profile});
  }
  export const unsent = () => store.getState().outbox.writes;
  export const mount = onDraw =>
    create(
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <QueryClientProvider client={queryClient}><Screen onDraw={onDraw} /></QueryClientProvider>
        </PersistGate>
      </Provider>,
    );
`);

const SEED = Number(process.env.SEED ?? 14);
const RUNS = Number(process.env.RUNS ?? 12);
const support = name => import(`../../../server/test/support/${name}.ts`);
const never = () => new Promise(() => {});
const drawn = () => new Promise(resolve => setTimeout(resolve, 2));

let server, eventually, bid;
before(async () => {
  ({eventually} = await support('scratch'));
  server = await (
    await support('server')
  ).startServer({rows: [(await support('extract')).noticeRow()]});
  [bid] = (await server.get('/bids?trade=roofing&radius=any')).body.bids;
});
after(() => server.close());

/** `link` is how its network behaves: `up`, `cut`, or `lossy`, where requests arrive and replies do not. */
async function newDevice(token, link) {
  const disk = newDisk({'persist:session': JSON.stringify({token: JSON.stringify(token)})});
  const device = {link, requests: 0};
  device.launch = async () => {
    const app = loadApp('ios', {}, server.url, disk.open());
    const passUnless = (fault, change) => async () => {
      device.requests += change;
      if (app !== device.app || device.link === fault) {
        device.requests -= Math.max(change, 0);
        await (app === device.app ? Promise.reject(new Error(fault)) : never());
      }
    };
    app.network = {before: passUnless('cut', 1), after: passUnless('lossy', -1)};
    Object.assign(device, {app, screen: null});
    app.mount(screen => app === device.app && (device.screen = screen));
    await eventually(() => device.screen);
  };
  await device.launch();
  return device;
}

const wordsIn = text => text.split(/\s+/).filter(Boolean);

/** Each takes the device, the run's record of typed words, a step's index and a number to choose by. */
const MOVES = {
  addWord({screen}, typed, step, choice) {
    const [text, type] = screen.notes[step];
    const lines = text.split('\n');
    lines[choice % lines.length] += ` ${typed.next(step)}`;
    return type(lines.join('\n'));
  },
  addLine({screen}, typed, step) {
    const [text, type] = screen.notes[step];
    return type(`${text}\n${typed.next(step)}`);
  },
  deleteWord({screen}, typed, step, choice) {
    const [text, type] = screen.notes[step];
    const word = wordsIn(text)[choice % wordsIn(text).length];
    return typed.wanted[step].delete(word) && type(text.replaceAll(word, ''));
  },
  pause: ({app}, _typed, step) => app.saveDraft(step + 1),
  setStatus: ({app, screen}, _typed, step, choice) =>
    app.saveStatus(screen.steps[step], ['not_started', 'in_progress', 'done'][choice % 3]),
  save: ({app}, _typed, _step, choice) => app.setSaved(bid, choice % 2 === 0),
  setCrew: ({app}, _typed, _step, choice) => app.setPreference('crewSize', choice),
  setLink: (device, _typed, _step, choice) => (device.link = ['up', 'cut', 'lossy'][choice % 3]),
  comeBack: ({app}) =>
    ['background', 'active'].forEach(state => app.device.emit('appState', state)),
  wait: device => eventually(() => device.requests === 0),
  forceQuit: device => device.launch(),
};

const moves = fc.array(
  fc.record({
    move: fc.constantFrom(...Object.keys(MOVES), 'addWord', 'pause', 'pause', 'setLink'),
    device: fc.nat(1),
    step: fc.nat(1),
    choice: fc.nat(11),
  }),
  {minLength: 40, maxLength: 40},
);

const shownOn = ({screen}) => ({
  steps: screen.notes.map(([notes], step) => [screen.steps[step].status, notes]),
  saved: screen.saved.length,
  crewSize: screen.profile?.crewSize,
});

async function storedFor(contractor) {
  const {steps} = (await contractor.get('/registration')).body;
  const stored = [1, 2].map(stepNo => steps.find(step => step.stepNo === stepNo));
  return {
    steps: stored.map(step => [step?.status ?? 'not_started', step?.notes ?? '']),
    saved: (await contractor.get('/saved')).body.bids.length,
    crewSize: (await contractor.get('/me')).body.crewSize,
  };
}

test('two devices end equal through cuts, lost replies and force-quits, and no typed text is lost', async () => {
  const property = fc.asyncProperty(
    moves,
    fc.constantFrom('up', 'cut'),
    async (script, firstLink) => {
      const contractor = await server.newContractor();
      await contractor.put('/registration/1/notes', {notes: 'old.'});
      const devices = [
        await newDevice(contractor.token, 'up'),
        await newDevice(contractor.token, firstLink),
      ];
      let count = 0;
      const typed = {
        wanted: [new Set(['old.']), new Set()],
        next: step => [...typed.wanted[step].add(`w${count++}.`)].at(-1),
      };
      for (const {move, device, step, choice} of script) {
        await MOVES[move](devices[device], typed, step, choice);
        await drawn();
      }

      let stored;
      await eventually(async () => {
        for (const device of devices) {
          device.link = 'up';
          MOVES.comeBack(device);
          await device.app.refreshNow();
        }
        stored = await storedFor(contractor);
        return devices.every(
          device =>
            device.requests + device.app.unsent().length === 0 &&
            isDeepStrictEqual(shownOn(device), stored),
        );
      }, 20_000).catch(() => assert.deepEqual(devices.map(shownOn), [stored, stored]));
      const lost = typed.wanted.flatMap((words, step) =>
        [...words].filter(word => !stored.steps[step][1].includes(word)),
      );
      assert.deepEqual(lost, []);
      devices.forEach(device => (device.app = null));
    },
  );
  await fc.assert(property, {seed: SEED, numRuns: RUNS, endOnFailure: true});
});
