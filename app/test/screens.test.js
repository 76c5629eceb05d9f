/**
 * The whole app against the real server. The walks share one file, because loading the app is slow.
 *
 * @jest-environment ./test/support/with-server.js
 */
import {Platform} from 'react-native';
import './screens/account';
import './screens/bids';
import './screens/coach';
import './screens/price';
import './screens/tabs';
import './screens/updates';
import {declaredRoutes, visitedRoutes} from './support/phone';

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
  declaredRoutes.delete('Tabs');
  expect([...visitedRoutes].sort()).toEqual([...declaredRoutes].sort());
});
