/* eslint-env jest */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {arriveAt, launchAsContractor, tap, type} from '../support/phone';

test('a registration step keeps its notes above the keyboard, and is marked done', async () => {
  await launchAsContractor();
  await tap('Registration', 'tab');
  await tap('Continue');
  await arriveAt('RegistrationStep', 'Step 1 of 7', 'Have at hand');

  const [top, height, roomLeft] = [900, 120, 300];
  const focus = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({measureLayout: (_page, measured) => measured(20, top, 350, height)});
  fireEvent(screen.getByLabelText('Your notes'), 'layout', {
    nativeEvent: {layout: {height: roomLeft}},
  });
  focus.mockRestore();
  const [{y}] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(top);
  expect(y + roomLeft).toBeGreaterThan(top + height);

  const sideways = {endCoordinates: {screenY: 181, height: 209}};
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', sideways));
  expect(screen.queryByText('Step 1 of 7')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardWillHide', sideways));
  expect(screen.getByText('Step 1 of 7')).toBeVisible();

  await tap('Mark done');
  await arriveAt('Registration', '1/7');
});

test('a call is booked', async () => {
  await launchAsContractor();
  await tap('Schedule', 'tab');
  await arriveAt('Schedule', /^\d+:\d\d [AP]M$/);
  await tap(/^Book /);
  await arriveAt('BookSlot', '30-minute video call');
  await type('Your name', 'Sample Roofing');
  await tap('Confirm booking');
  await arriveAt('Booking', "You're booked", 'Sample Roofing');
});
