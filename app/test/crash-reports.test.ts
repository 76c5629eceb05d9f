// Bugsnag's own JavaScript runs here. Only its native half is replaced, by one that records what it is handed.
jest.unmock('@bugsnag/react-native');

const PROFILE_ID = '5f0c1b7e-0000-4000-8000-000000000001';
const PRIVATE = 'pat@example.com in 80202';

function startApp(key) {
  const handed = [];
  const replies = {
    configure: {apiKey: key, autoTrackSessions: false, user: {id: 'device-1234'}},
    getPayloadInfoAsync: {
      device: {id: 'device-1234', model: 'Pixel 8', locale: 'en_US'},
      deviceMetadata: {timezone: PRIVATE},
      appMetadata: {},
      breadcrumbs: [{message: `GET /geocode?zip=${PRIVATE}`}],
      threads: [],
    },
  };
  const record =
    (_target, method) =>
    (...args) => {
      handed.push({method, args});
      return method.endsWith('Async') ? Promise.resolve(replies[method]) : replies[method];
    };
  jest.resetModules();
  global.nativeCallSyncHook = () => {};
  jest.doMock('@bugsnag/react-native/src/native', () => ({
    NativeClient: new Proxy({}, {get: record}),
  }));
  jest.doMock('../src/constants/buildSettings', () => ({CRASH_REPORT_KEY: key}));
  require('react-native').NativeModules.BugsnagReactNativeEmitter = {
    addListener() {},
    removeListeners() {},
  };
  return {handed, ...require('../src/features/crashReports/crashReports')};
}

const delivered = () => new Promise(resolve => setTimeout(resolve, 100));

// Bugsnag announces itself, and complains that Jest has no XMLHttpRequest to watch.
beforeAll(() =>
  ['debug', 'info', 'warn', 'error'].forEach(level =>
    jest.spyOn(console, level).mockImplementation(),
  ),
);

test('without a key, Bugsnag is never called', async () => {
  const app = startApp(undefined);
  app.setCrashReportUser(PROFILE_ID);
  app.reportCrash(new Error('failed'));
  app.reportHandledError('purchase_failed');
  await delivered();
  expect(app.handed).toEqual([]);
});

test("a report carries the profile id and nothing else of the user's", async () => {
  const app = startApp('0123456789abcdef0123456789abcdef');
  app.setCrashReportUser(PROFILE_ID);
  console.info(PRIVATE);
  app.reportCrash(new TypeError(`Cannot read ${PRIVATE}`, {cause: {body: PRIVATE}}));
  app.reportCrash({thrown: PRIVATE});
  app.reportHandledError('purchase_failed');
  await delivered();

  const reports = app.handed
    .filter(({method}) => method === 'dispatchAsync')
    .map(({args}) => args[0]);
  expect(reports.map(({errors}) => errors[0].errorClass)).toEqual([
    'TypeError',
    'InvalidError',
    'purchase_failed',
  ]);
  for (const report of reports) {
    expect(report).toMatchObject({
      user: {id: PROFILE_ID},
      device: {model: 'Pixel 8'},
      breadcrumbs: [],
    });
    expect(report.errors[0].stacktrace.length).toBeGreaterThan(0);
  }
  expect(JSON.stringify(app.handed)).not.toMatch(/pat@|80202|device-1234|en_US/);
});
