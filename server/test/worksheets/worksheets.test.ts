import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {BLANK_WORKSHEET, withCrew} from '@bidfinder/core/pricing/worksheet';
import {moveWorksheets} from '../../src/worksheets/store';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

const job = noticeRow();
const PATH = `/worksheets/${job.NoticeId}`;
const withCosts = (costs, sheet = BLANK_WORKSHEET) => ({
  ...sheet,
  costs: {...sheet.costs, ...costs},
});
const sheetsOf = async contractor =>
  (await contractor.get('/worksheets')).body.worksheets.map(({worksheet}) => worksheet);

let server;
before(async () => (server = await startServer({rows: [job]})));
after(() => server.close());

test('two devices that edit at once lose nothing, and a resend changes nothing', async () => {
  const contractor = await server.newContractor();
  const edits = [
    withCosts({materials: '100', travel: '5'}),
    withCrew(withCosts({materials: '200'}), 'row'),
  ];
  const send = worksheet => contractor.put(PATH, {worksheet, base: null});
  const replies = await Promise.all(edits.map(send));
  const [sheet] = await sheetsOf(contractor);
  assert.deepEqual([sheet.costs.materials, sheet.clashes[0].text].sort(), ['100', '200']);
  assert.deepEqual([sheet.costs.travel, sheet.crew.length], ['5', 1]);
  await send(edits[replies.findIndex(({body}) => body.clash)]);
  assert.deepEqual(await sheetsOf(contractor), [sheet]);

  await contractor.put(PATH, {worksheet: BLANK_WORKSHEET, base: sheet});
  assert.deepEqual(await sheetsOf(contractor), []);
});

test("signing in joins both profiles' worksheets for one job", async () => {
  const [guest, linked] = [await server.newContractor(), await server.newContractor()];
  await guest.put(PATH, {worksheet: withCosts({profit: '8', travel: '1'})});
  await linked.put(PATH, {worksheet: withCosts({profit: '10'})});
  await server.db.transaction(tx => moveWorksheets(tx, guest.profile.id, linked.profile.id));
  assert.deepEqual(await sheetsOf(linked), [
    {
      ...withCosts({profit: '8', travel: '1'}),
      clashes: [{rowId: null, field: 'profit', text: '10'}],
    },
  ]);
});
