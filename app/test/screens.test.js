/**
 * The whole app against the real server. The walks share one file, because loading the app is slow.
 *
 * @jest-environment ./test/support/with-server.js
 */
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import './screens/account';
import './screens/bids';
import './screens/coach';
import './screens/tabs';
import {visitedRoutes} from './support/phone';

// React Native reports misuse on the console.
let complaints;
beforeEach(() => {
  // Replies come when they come, outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(complaints).not.toHaveBeenCalled());

test('the code was resolved for the platform of this run', () => {
  expect(Platform.OS).toBe(global.PLATFORM);
});

test('every route was visited', () => {
  const source = readFileSync(require.resolve('../src/types/routes'), 'utf8');
  const declared = source.match(/(?<=^ {2})[A-Z]\w+(?=:(?! Navigator))/gm);
  expect([...visitedRoutes].sort()).toEqual(declared.sort());
});
