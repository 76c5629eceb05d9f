import assert from 'node:assert/strict';
import {test} from 'node:test';
import {jobOf, roofingList, versionOf} from '../feed/support';
import {noticeRow} from '../support/extract';
import {startServerWithFiles} from '../support/fake-files';
import {eventually} from '../support/scratch';

const SOLICITATION = `This order is open only to holders of the district roofing MATOC contract.
A mandatory site visit will be held on January 19, 2027.
The period of performance is 90 days. Offerors shall submit a project schedule.`;

test("the card follows a job's public files, and the page gives their terms", async t => {
  const server = await startServerWithFiles({
    columns: {SetASideCode: 'SBA', Description: 'The period of performance is 120 days.'},
    files: [
      {name: 'RFQ.txt', bytes: SOLICITATION},
      {name: 'Amendment 0001.txt', bytes: 'Amendment 0001: the offer due date is postponed.'},
    ],
  });
  t.after(server.close);
  const {facts, toSend, namedAmendments, deadlineNote} = server.bid;
  assert.deepEqual([facts.performance.days, facts.performance.disagreement.days], [120, 90]);
  assert.deepEqual(
    [toSend[0].item, namedAmendments[0].number, deadlineNote.source.name],
    ['schedule', 1, 'Amendment 0001.txt'],
  );
  const card = async () => (await roofingList(server)).bids[0];
  await eventually(async () => (await card()).deadlineWithdrawn && (await card()).mandatoryVisitOn);
  const {whoMayBid, mandatoryVisitOn} = await card();
  assert.deepEqual([whoMayBid, mandatoryVisitOn], ['holders', '2027-01-19']);
});

test('a postponement in the notice holds until the feed gives a new deadline', () => {
  const Description =
    'The proposal due date is postponed. The work is a new roof on the tool room.';
  const row = noticeRow({Description});
  assert.equal(jobOf(row).deadlineWithdrawn, true);
  assert.equal(jobOf(row, versionOf(row, {Description})).deadlineWithdrawn, true);
  const moved = versionOf(row, {Description, ResponseDeadLine: '2027-03-10T14:00:00-05:00'});
  assert.equal(jobOf(row, moved).deadlineWithdrawn, false);
});
