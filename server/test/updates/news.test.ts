import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS} from '@bidfinder/core/units/time';
import {sql} from 'drizzle-orm';
import {feedStates, jobs} from '../../src/jobs/tables';
import {noticeRow, TEST_NOW} from '../support/extract';
import {startFileHost} from '../support/fake-files';
import {apiRecord} from '../support/fake-sam';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';
import {signIn} from '../support/sign-in';
import {
  amended,
  FAR_AWAY,
  FILLER,
  load,
  MOVED,
  NEWS_ON_ITS_WAY,
  PAINTING,
  publish,
  save,
  textsOf,
  untilNoRows,
  updatesOf,
} from './support';

const GO = {geography: true, crew: true, bonding: true, timeline: true};
const DEADLINE_MOVED = 'The deadline moved from Jan 27, 2:00 PM MST to Feb 3, 2:00 PM MST.';

let server, host;
before(async () => {
  host = await startFileHost();
  server = await startServer({rows: [FILLER], env: host.env});
});
after(() => server.close().then(host.close));

const titled = (Title, columns = {}) => noticeRow({Title, ...columns});
const titlesOf = async contractor => (await updatesOf(contractor)).map(({title}) => title).sort();
const linesOf = async contractor => (await updatesOf(contractor)).map(({lines}) => lines);

async function keeperOf(rows, records = []) {
  await load(server, rows, records);
  const keeper = await server.newContractor();
  await save(keeper, ...rows);
  return keeper;
}

test('a new job reaches those whose list would show it, and who may bid on it', async () => {
  const roofer = await server.newContractor();
  const uncertified = await server.newContractor({certifications: []});
  const roving = await server.newContractor({
    trade: 'hvac',
    trades: ['hvac', 'painting'],
    radiusMiles: null,
  });
  const near = titled('Roof near');
  await load(server, [
    near,
    titled('Roof far', FAR_AWAY),
    titled('Roof reserved', {SetASideCode: '8A'}),
    titled('Roof closed', {ResponseDeadLine: '2027-01-05T14:00:00-07:00'}),
    titled('Roof research', {Type: 'Sources Sought'}),
    noticeRow(PAINTING),
  ]);

  assert.deepEqual(await titlesOf(roofer), ['Roof near', 'Roof reserved']);
  assert.deepEqual(await titlesOf(roving), [PAINTING.Title]);
  const [update, ...others] = await updatesOf(uncertified);
  assert.deepEqual(
    [update.kind, update.noticeId, update.seen, others],
    ['new_job', near.NoticeId, false, []],
  );
  assert.match(
    update.text,
    /^New job: Roof near\. Lakewood, CO, \d mi\. Offers due: Wed, Jan 27, 2:00 PM MST\.$/,
  );
});

test('what was listed before a profile, its radius or its save is no news, however late the telling', async () => {
  const old = titled('Roof old');
  await load(server, [old]);
  const widening = await server.newContractor();
  let late;
  // While another server is busy delivering, this one waits.
  await eventually(() =>
    server.services.exclusively('deliver news', async () => {
      const rows = [titled('Roof near'), titled('Roof far', FAR_AWAY), amended(old, 5, MOVED)];
      await publish(server, rows);
      // A restart with --now can set the clock back.
      server.clock.set(TEST_NOW);
      late = await server.newContractor();
      await save(late, old);
      await widening.patch('/me', {radiusMiles: null});
    }),
  );
  await untilNoRows(server.db, NEWS_ON_ITS_WAY);
  assert.deepEqual([await titlesOf(late), await titlesOf(widening)], [[], ['Roof near']]);
});

test('one amendment is one update with each old and new value, for a save or a last Go', async () => {
  const visit = day =>
    `Replace the roof. A site visit will be held on January ${day}, 2027 at 10:00 AM.`;
  const row = titled('Roof', {Description: visit(12)});
  const saver = await keeperOf([row]);
  const [scorer, doubter] = [await server.newContractor(), await server.newContractor()];
  for (const contractor of [saver, scorer, doubter]) {
    await contractor.post('/scorecards', {noticeId: row.NoticeId, ...GO});
  }
  await doubter.post('/scorecards', {noticeId: row.NoticeId, ...GO, crew: false});
  const second = amended(row, 5, {...MOVED, SetASideCode: 'SBA', Description: visit(19)});
  await load(server, [row, second]);

  const lines = [
    DEADLINE_MOVED,
    'The site visit moved from Jan 12, 10:00 AM to Jan 19, 10:00 AM.',
    'The set-aside changed from none to "Small business".',
  ];
  assert.deepEqual(await linesOf(saver), [lines]);
  assert.deepEqual(await textsOf(scorer), [`Changed: Roof. ${lines.join(' ')}`]);
  assert.equal((await updatesOf(scorer))[0].noticeId, second.NoticeId);
  assert.deepEqual(await updatesOf(doubter), []);

  const reworded = amended(second, 6, {Description: `Note the new phone number. ${visit(19)}`});
  await load(server, []);
  await server.db.update(jobs).set({fingerprint: 'older rules'});
  await server.db.update(feedStates).set({rules: 'older rules'});
  await load(server, [second, reworded, amended(reworded, 6)]);
  assert.equal(
    (await updatesOf(saver)).length,
    1,
    'not for a return, new rules, rewording or a repost',
  );
});

test('a flood of new jobs does not push a change off the list', async () => {
  const row = titled('Roof kept');
  const keeper = await keeperOf([row]);
  await load(server, [amended(row, 5, MOVED)]);
  await server.db.execute(sql`
    with flood as (
      insert into stories (key, story, created_at)
      select n, '{"kind": "new_job", "stage": "open"}', ${server.clock.now().toISOString()}::timestamptz
      from generate_series(1, 250) n returning id, created_at)
    insert into updates (profile_id, story_id, created_at) select ${keeper.profile.id}, * from flood`);
  const kinds = (await updatesOf(keeper)).map(({kind}) => kind);
  assert.deepEqual(kinds, [...Array(200).fill('new_job'), 'changed']);
});

test('a version that the feed drops and brings back is told each time that the deadline moves', async () => {
  const row = noticeRow();
  const second = amended(row, 5, MOVED);
  const keeper = await keeperOf([row]);
  for (const rows of [[row, second], [row], [row, second]]) {
    await load(server, rows);
  }
  const back = 'The deadline moved from Feb 3, 2:00 PM MST to Jan 27, 2:00 PM MST.';
  assert.deepEqual(await linesOf(keeper), [[DEADLINE_MOVED], [back], [DEADLINE_MOVED]]);
});

test('a deadline that only the text withdraws is a change, and is never near', async t => {
  t.after(() => server.clock.set(TEST_NOW));
  const [row, other] = [titled('Roof postponed'), titled('Roof on time')];
  const keeper = await keeperOf([row, other]);
  const Description = 'Amendment 0001: The proposal due date is postponed indefinitely.';
  await load(server, [amended(row, 5, {Description}), other]);
  server.clock.set('2027-01-26T16:00:00Z');
  await eventually(async () => (await updatesOf(keeper)).length > 1);
  assert.deepEqual(await textsOf(keeper), [
    'Date near: Roof on time. Offers due: Wed, Jan 27, 2:00 PM MST.',
    'Changed: Roof postponed. The deadline of Jan 27, 2:00 PM MST was withdrawn.',
  ]);
});

test('a notice from the API is not told again when the extract brings it', async () => {
  const kept = titled('Roof kept');
  const keeper = await keeperOf([kept]);
  const second = amended(kept, 6, {...MOVED, Description: 'Amendment 1 extends the due date.'});
  const today = {PostedDate: second.PostedDate};
  const [plain, refiled, unplaced] = ['plain', 'refiled', 'unplaced'].map(name =>
    titled(`Roof ${name}`, today),
  );
  const records = [
    apiRecord(second),
    apiRecord(plain),
    apiRecord({...refiled, 'AAC Code': 'OTHER1'}),
    {...apiRecord(unplaced), placeOfPerformance: null},
  ];
  await load(server, [kept], records);
  assert.deepEqual(await titlesOf(keeper), ['Roof kept', 'Roof plain', 'Roof refiled']);

  const older = amended(plain, 5, MOVED);
  await load(server, [kept, second, older, plain, refiled, unplaced]);
  await eventually(async () => (await titlesOf(keeper)).includes('Roof unplaced'));
  assert.deepEqual(await titlesOf(keeper), [
    'Roof kept',
    'Roof plain',
    'Roof refiled',
    'Roof unplaced',
  ]);
});

test('a job that opens is news once, and its cancellation or award goes to its keepers', async () => {
  const [soon, doomed, won] = [
    titled('Roof soon', {Type: 'Presolicitation'}),
    titled('Roof doomed'),
    titled('Roof won'),
  ];
  const keeper = await keeperOf([soon, doomed, won]);
  const watcher = await server.newContractor();
  const award = {
    Type: 'Award Notice',
    Awardee: 'Summit Roofing LLC',
    Award$: '120000',
    AwardDate: '2027-01-05',
  };
  await load(server, [
    amended(soon, 5, {Type: 'Solicitation', ...MOVED}),
    amended(doomed, 5, {Description: 'This solicitation is cancelled.', ...MOVED}),
    amended(won, 5, award),
  ]);

  assert.match(
    (await textsOf(watcher)).join('|'),
    /^Now open for bids: Roof soon\. [^|]+Feb 3[^|]+$/,
  );
  assert.deepEqual((await textsOf(keeper)).sort(), [
    'Awarded: Roof won. The job was awarded to Summit Roofing LLC for $120,000.',
    'Cancelled: Roof doomed. The notice says that the job is cancelled.',
    `Changed: Roof soon. The stage became "Bid now". ${DEADLINE_MOVED}`,
  ]);
});

test("a new file that moves the visit joins its amendment's update, and the notice's echo is none", async () => {
  const file = (name, text) => host.linkTo({name, bytes: Buffer.from(text)});
  const row = titled('Roof');
  const links = [
    file('Solicitation.txt', 'A site visit will be held on January 12, 2027 at 10:00 AM.'),
  ];
  const keeper = await keeperOf([row], [apiRecord(row, links)]);
  const second = amended(row, 5);
  links.push(
    file('Amendment 0001.txt', 'The site visit is rescheduled to January 20, 2027 at 9:00 AM.'),
  );
  await load(server, [row, second], [apiRecord(second, links)]);
  const third = amended(row, 6, {
    Description: 'Amendment 1 moved the site visit to January 20, 2027.',
  });
  await load(server, [row, second, third]);

  assert.deepEqual(await linesOf(keeper), [
    [
      'The site visit moved from Jan 12, 10:00 AM to Jan 20, 9:00 AM.',
      'The number of attachments went from 1 to 2.',
    ],
  ]);
});

test('each near date is told once, and says so when it has moved', async t => {
  t.after(() => server.clock.set(TEST_NOW));
  const row = titled('Roof', {
    Description:
      'A mandatory site visit will be held on January 12, 2027 at 10:00 AM. Questions are due by January 15, 2027.',
  });
  const keeper = await keeperOf([row]);
  const inHawaii = await server.newContractor({zip: '96813'});
  await save(inHawaii, row);
  const untilCount = count => eventually(async () => (await updatesOf(keeper)).length >= count);

  server.clock.set('2027-01-09T07:01:00Z');
  await untilCount(1);
  assert.deepEqual(await updatesOf(inHawaii), [], 'it is still the day before there');
  server.clock.set('2027-01-12T16:00:00Z');
  await untilCount(2);
  server.clock.set('2027-01-25T16:00:00Z');
  await untilCount(3);
  assert.deepEqual(await textsOf(keeper), [
    'Date near: Roof. Offers due: Wed, Jan 27, 2:00 PM MST.',
    'Date near: Roof. Questions due: Fri, Jan 15 (Notice).',
    'Date near: Roof. Mandatory site visit: Tue, Jan 12, 10:00 AM (Notice).',
  ]);

  await load(server, [amended(row, 9, MOVED)]);
  server.clock.advance(60_000);
  await eventually(async () => (await textsOf(keeper))[1].endsWith('This date no longer stands.'));
});

test('a registration is warned of at 60 and 30 days, and old updates are pruned', async t => {
  t.after(() => server.clock.set(TEST_NOW));
  for (const samActiveOn of ['2026-02-30', '2027-03-01', '3/1/2026']) {
    assert.equal((await (await server.newContractor()).patch('/me', {samActiveOn})).status, 400);
  }
  const contractor = await server.newContractor({samActiveOn: '2026-03-08'});
  assert.deepEqual(await updatesOf(contractor), [], '61 days are left');
  for (const [days, count] of [
    [1, 1],
    [30, 2],
    [31, 1],
  ]) {
    server.clock.advance(days * DAY_MS);
    await eventually(async () => (await updatesOf(contractor)).length === count);
  }
  const [{kind, noticeId, text}] = await updatesOf(contractor);
  assert.deepEqual([kind, noticeId], ['renewal', null]);
  assert.match(text, /ends on Mar 8, 2027/);
});

test('what was seen, the wish for mail and the updates follow a merge, each once', async () => {
  const linked = await signIn(server, 'both@example.com', await server.newContractor());
  const device = await server.newContractor({trades: ['roofing', 'painting'], emailUpdates: true});
  await load(server, [titled('Roof'), noticeRow(PAINTING)]);
  const {id} = (await updatesOf(device)).find(({title}) => title === 'Roof');
  assert.equal((await device.post('/updates/seen', {ids: [id]})).status, 204);
  assert.equal((await updatesOf(linked))[0].seen, false);

  const {profile} = await signIn(server, 'both@example.com', device);
  assert.equal(profile.emailUpdates, true);
  assert.deepEqual((await updatesOf(linked)).map(({title, seen}) => [title, seen]).sort(), [
    [PAINTING.Title, false],
    ['Roof', true],
  ]);
});
