/* eslint-env jest */
import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {refreshNow} from '../../src/features/cache/freshness';
import {arriveAt, goBack, launchAsContractor, see, tap} from '../support/phone';

test('the bell opens an update, and leads to the mail and the calendar', async () => {
  const contractor = await launchAsContractor();
  const {headers} = await contractor.get('/me');
  const nearlyAYearAgo = new Date(Date.parse(headers.get('date')) - 350 * 86_400_000);
  await contractor.patch('/me', {samActiveOn: nearlyAYearAgo.toISOString().slice(0, 10)});
  await refreshNow();
  await tap('Updates, 1 new');
  await arriveAt('Updates', 'Your SAM registration', 'Unread');

  await tap(/^Mail and calendar/);
  await arriveAt('Delivery', 'By mail');
  await tap('Get my calendar address');
  await see(/\/calendar\/.+\.ics$/);
  expect(screen.queryAllByText('Add to my calendar')).toHaveLength(Number(Platform.OS === 'ios'));
  await tap(/^Email me my updates/, 'checkbox');
  await arriveAt('MailAddress', 'Updates by mail');

  await goBack();
  await arriveAt('Delivery');
  await goBack();
  await tap(/Your SAM registration/);
  await arriveAt('RegistrationStep', 'Renew in time');
  await tap('Change the day');
  await see('Active since');
});
