/* eslint-env jest */
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import storeModule from '../../modules/store-billing/src/NativeStoreBilling';
import {
  arriveAt,
  goBack,
  launch,
  launchAsContractor,
  see,
  server,
  tap,
  type,
} from '../support/phone';

async function proveEmail(email) {
  await type('Your email', email);
  await tap('Email me a code');
  await see(/We sent a code/);
  await type('6-digit code', server.codeFor(email));
  await tap('Confirm');
}

test('setup speaks its error, then opens the bids', async () => {
  await launch();
  await arriveAt('Onboarding', 'Federal jobs in your trade, near you');
  await tap('Roofing', 'radio');
  await type('Your ZIP code', '8020');
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a 5-digit ZIP');
  await type('Your ZIP code', '80202');
  await see('Denver, CO');
  await tap('Continue');
  await arriveAt('Bids', /^\d+ roofing bids?/, 'Sample bids. These jobs are invented.');
});

test('an adviser signs in and publishes a slot', async () => {
  await launch();
  await tap('Sign in with a linked email');
  await arriveAt('SignIn', /There is no password/);
  await proveEmail(server.adviserEmail);
  await arriveAt('Console', 'No bookings yet');
  await tap('New slot');
  await arriveAt('NewSlot', /10:00 AM/, '28');
  await type('Meeting link', 'https://meet.example.com/roofs');
  await tap('Publish slot');
  await arriveAt('Console', 'https://meet.example.com/roofs');
});

test('going back from edited details asks first, and Settings shows what is saved', async () => {
  await launchAsContractor();
  await tap('Settings', 'tab');
  await arriveAt('Settings', '80202 · Denver, CO');
  await tap('Edit details');
  await type('Your ZIP code', '59601');
  await goBack();
  await see('Leave without saving?');
  await goBack('Keep editing');
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  await arriveAt('EditProfile', 'Helena, MT');
  await tap('Save');
  await arriveAt('Settings', '59601 · Helena, MT');

  await tap(/Link an email/);
  await arriveAt('LinkEmail', /sign in on another device/);
  await proveEmail('roofer@example.com');
  await arriveAt('Settings', 'roofer@example.com');

  await tap(/^About/);
  await arriveAt('About', 'Not a government app');
  expect(screen.queryByText('Edit details')).toBeNull();
  await goBack();

  await tap('Delete all data');
  await tap('Delete everything');
  await arriveAt('Onboarding', 'Free. No account needed.');
});

test("the paywall shows the store's prices, and closes on a purchase", async () => {
  await launchAsContractor();
  await tap('Settings', 'tab');
  await tap('Get Premium');
  await arriveAt('Paywall', '$12.49', '$99.00', 'Restore purchases');
  expect(screen.queryByText(/Test store/)).toBeNull();
  await tap(/\$59\.00/, 'radio');
  await tap('Buy for $59.00');
  await see(/You were not charged/);

  jest.spyOn(storeModule, 'purchase').mockImplementationOnce(async productId => ({
    outcome: 'purchased',
    receipt: {id: '1', productId, proof: server.unlockProofs[Platform.OS], finished: false},
  }));
  await tap('Buy for $59.00');
  await arriveAt('Settings', 'Your plan');
  await tap('Coach', 'tab');
  await see('Unlimited questions');
});
