/* eslint-env jest */
import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {arriveAt, goBack, launchAsContractor, see, tap} from '../support/phone';

test('a wage rate goes into the worksheet, whose total is shared, and awards show', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await launchAsContractor();
  await tap(/Replace TPO roof/);
  await tap(/Roofer: \$26\.50/);
  await arriveAt('Price', 'Laborers');
  await tap('Add Roofer to the worksheet');
  fireEvent.changeText(await screen.findByLabelText('Hours, Roofer'), '10');
  await see('Total $343.00');
  await tap('Share as CSV');
  expect(share).toHaveBeenCalledWith({message: expect.stringContaining('"Total",,,343.00')});
  await tap('Past awards', 'tab');
  await see('Ceiling, not a price');
  await goBack();
  await goBack();
  await tap(/Recent awards nearby/);
  await arriveAt('Awards', 'Leads for subcontract work');
});
