/* eslint-env jest */
import {pick} from '@react-native-documents/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Dimensions, Linking, Share} from 'react-native';
import {arriveAt, goBack, launchAsContractor, onAndroid, see, tap} from '../support/phone';

const PHONE = Dimensions.get('window');
const TABLET = {...PHONE, width: 1280, height: 800};
const resize = window => act(async () => Dimensions.set({window}));
afterEach(() => resize(PHONE));

async function openBid() {
  const contractor = await launchAsContractor();
  await tap(/Replace TPO roof/);
  await arriveAt('Bid', 'Attachments', 'Contracting officer');
  return contractor;
}

async function answer(question, choice) {
  await see(question);
  await tap(choice, 'radio');
  await tap('Confirm');
}

test('the certifications sheet closes, and only then does going back leave the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await launchAsContractor();
  await tap('Yes, choose');
  await tap(/HUBZone/, 'checkbox');
  await goBack('Close');
  expect(screen.queryByRole('checkbox')).toBeNull();
  await tap('No, none');
  await see(/for certified firms/);
  expect(exitApp).not.toHaveBeenCalled();
  if (onAndroid) {
    await goBack();
    expect(exitApp).toHaveBeenCalled();
  }
});

test('the Scorecard goes back one question at a time, and its result is shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await openBid();
  await tap('Score this bid');
  await answer('Can your crew get to this job?', 'Yes');
  await arriveAt('Scorecard', '2 of 4');
  await goBack();
  await answer('Can your crew get to this job?', 'Yes');
  await answer('Is your crew the right size for it?', 'Yes');
  await answer('Can you meet the bonding requirements?', 'No');
  await answer('Can you meet the timeline?', 'Yes');
  await see('One thing is in the way: Bonding');
  await tap('Share result');
  expect(share).toHaveBeenCalledWith({message: expect.stringContaining('No-go')});
  await tap('Save');
  await arriveAt('Bid', 'Scored: No-go');

  await tap(/Before you bid/);
  await arriveAt('ScorecardHistory', 'No-go: Bonding');
  await tap(/^Delete No-go/);
  await see('Delete this Scorecard?');
  await goBack('Cancel');
  await goBack();
  await tap(/How to submit: 0 of/);
  await tap(/./, 'checkbox');
  await arriveAt('Checklist', /^1 of \d+ done$/);
  await goBack();
  await goBack();
  await arriveAt('Bids', 'Scored: No-go');
});

test('on a tablet the Scorecard runs beside the documents, and still goes back one question', async () => {
  await resize(TABLET);
  await openBid();
  await tap('Score this bid');
  await answer('Can your crew get to this job?', 'Yes');
  await arriveAt('Bid', '2 of 4');
  await goBack('Back a step');
  await arriveAt('Bid', '1 of 4');
});

test("an attachment shows in a web view, which keeps to the server's viewer", async () => {
  const webView = () => screen.UNSAFE_getByType('WebView');
  await openBid();
  await tap(/^\d+ pages?$/);
  const first = await waitFor(webView);
  const {source, onShouldStartLoadWithRequest: mayLoad} = first.props;
  expect((await fetch(source.uri)).headers.get('content-type')).toMatch('text/html');

  Linking.openURL.mockReset().mockResolvedValue();
  const links = [source.uri, 'https://example.com/plans', 'intent://scan'];
  expect(links.map(url => mayLoad({url}))).toEqual([true, false, false]);
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/plans']]);

  await resize(TABLET);
  await arriveAt('Bid', 'Score this bid', /Answers come from this bid/);
  await resize(PHONE);
  expect(webView() === first).toBe(true);

  expect([first.props.textZoom, source.uri.includes('&scale=1#')]).toEqual([100, true]);
  fireEvent(first, onAndroid ? 'renderProcessGone' : 'contentProcessDidTerminate');
  expect(webView() === first).toBe(false);
  fireEvent(webView(), 'error');
  await tap('Try again');
  expect(webView().props.source).toEqual(source);
});

test("a file from the system's picker is added, and Back leaves full screen before the bid", async () => {
  await openBid();
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  await tap('Add a file');
  const uri = 'data:text/plain,Keep the gate shut while the crane is on the site.';
  pick.mockResolvedValueOnce([
    {name: 'Plans.zip', size: 60_000_000, uri},
    {name: 'Site rules.txt', size: null, uri},
  ]);
  await tap('Add a file');
  await see(/^Plans.zip was not added. That file is over 50 MB/);
  await tap(/Added by you/);

  await tap('Full screen');
  expect(screen.queryByText('Overview')).toBeNull();
  await (onAndroid ? goBack() : tap('Leave full screen'));
  await see('Overview');
});
