/* eslint-env jest */
import assert from 'node:assert/strict';
import {act, configure, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Modal, Platform} from 'react-native';
import App from '../../App';
import {SERVER_URL} from '../../src/constants/buildSettings';
import {adoptSession} from '../../src/features/profile/profileApi';
import {endSession} from '../../src/features/session/endSession';
import {rootNavigation} from '../../src/screens/Navigation/rootNavigation';

configure({asyncUtilTimeout: 30_000});

export const {server} = global;
// Stops here, before any request, if the app would fall back to its development address.
assert.equal(SERVER_URL, server.url);

export const onAndroid = Platform.OS === 'android';
export const visitedRoutes = new Set();
export const declaredRoutes = new Set();

const routesIn = state => [
  ...(state?.routeNames ?? []),
  ...(state?.routes ?? []).flatMap(({state: inner}) => routesIn(inner)),
];

/** Opens the app as freshly installed. */
export async function launch(session) {
  await endSession();
  if (session) {
    await adoptSession(session);
  }
  render(<App />);
}

/** Opens the app as a new Denver roofer, and gives a client of the server with the same token. */
export async function launchAsContractor() {
  const contractor = await server.newContractor();
  await launch(contractor);
  await arriveAt('Bids', 'Replace TPO roof, Building 41');
  return contractor;
}

export const see = async text => (await screen.findAllByText(text))[0];

export async function tap(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, {name, disabled: false});
  await userEvent.press(control);
}

export async function type(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** A browser draws a string that stands outside a Text. A phone does not. */
const looseText = () =>
  screen.UNSAFE_root.findAll(node => node.children.some(child => typeof child === 'string'))
    .filter(node => hostOf(node).type !== 'Text')
    .map(node => node.children.filter(child => typeof child === 'string'));
const hostOf = node => (typeof node.type === 'string' ? node : hostOf(node.parent));

/** Waits until `route` is in front and shows all of `texts`, and only then counts it as visited. */
export async function arriveAt(route, ...texts) {
  await waitFor(() => expect(rootNavigation.current?.getCurrentRoute()?.name).toBe(route));
  for (const text of texts) {
    await see(text);
  }
  expect(looseText()).toEqual([]);
  visitedRoutes.add(route);
  routesIn(rootNavigation.getRootState()).forEach(name => declaredRoutes.add(name));
}

/** Android hands its back button to the top dialog, and with none to JavaScript. */
async function pressAndroidBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).findLast(({props}) => props.visible);
  await act(async () =>
    dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Android's back button, or on an iPhone the control with this name. */
export const goBack = (name = 'Back') => (onAndroid ? pressAndroidBack() : tap(name));
