import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as turn} from 'node:timers/promises';
import fc from 'fast-check';
import {chooseToRead} from '../../src/documents/queue/choice';
import {createSlots} from '../../src/documents/queue/slots';
import {roleOf} from '../../src/documents/roles';

const SEEDED = {seed: 13, numRuns: 100};

test('a role comes from the name, and from what the first page says', () => {
  for (const [role, name, opening] of [
    ['solicitation', '1442 signed.pdf'],
    ['solicitation', 'Solicitation and Specifications.pdf'],
    ['solicitation', 'scan004.pdf', 'SOLICITATION, OFFER, AND AWARD\n(Construction)'],
    [
      'solicitation',
      'Sample.pdf',
      'This is a combined synopsis/solicitation for commercial services',
    ],
    ['amendment', 'Amendment 0002 Revised Drawings.pdf'],
    ['amendment', 'Drawings.pdf', 'AMENDMENT OF SOLICITATION/MODIFICATION OF CONTRACT'],
    ['terms', 'RFP Attachment 2 Specs.pdf'],
    ['terms', 'Specs and Drawings.pdf'],
    ['terms', 'Price Schedule.xlsx'],
    ['terms', 'Instructions for SF 1442.pdf'],
    ['terms', 'CO20270012.txt', '"General Decision Number: CO20270012 01/02/2027'],
    ['terms', 'Exhibit C.pdf', 'Fort Example\nSTATEMENT OF WORK\nRoof of Building 4'],
    ['form', 'SF25A-23a.pdf'],
    ['form', 'RFP Past Performance Questionnaire.docx'],
    ['form', 'Exhibit D.pdf', 'PAYMENT BOND\n(See instructions on reverse)'],
    ['other', 'Exhibit E.pdf', 'A payment bond is needed. See the statement of work.'],
    ['other', 'Attachments.zip'],
    ['pictures', 'Site photos.zip'],
  ]) {
    assert.equal(roleOf(name, 'W912DY27R0001', opening), role, name);
  }
});

/** Chooses and reads until nothing is undecided. A file's `holds` is the role that reading finds. */
function readAll(given) {
  const files = given.map(file => ({state: 'naming', ahead: false, ownerId: null, ...file}));
  while (files.some(({state}) => state === 'naming')) {
    const {read, leave} = chooseToRead(files);
    assert.ok(read.length + leave.length > 0);
    read.forEach(file => Object.assign(file, {state: 'ready', role: file.holds ?? file.role}));
    leave.forEach(file => (file.state = 'unread'));
  }
  return files;
}

const many = (count, file) => Array(count).fill(file);
const readCount = files => files.filter(({state}) => state === 'ready').length;

test('files that say nothing by name are searched until the main ones turn up', () => {
  const hidden = [
    ...many(20, {role: 'other'}),
    {role: 'other', holds: 'solicitation'},
    {role: 'other', holds: 'terms'},
    ...many(50, {role: 'other'}),
    ...many(9, {role: 'form'}),
  ];
  const files = readAll(hidden);
  assert.deepEqual([files[20].state, files[21].state, readCount(files)], ['ready', 'ready', 52]);
  assert.equal(readCount(readAll(many(300, {role: 'other'}))), 100);
  assert.equal(readCount(readAll(many(300, {role: 'other', ahead: true}))), 12);
});

test("no form or drawing is read in place of a main file, and a contractor's own files change nothing for others", () => {
  const roles = fc.array(
    fc.constantFrom('solicitation', 'amendment', 'terms', 'other', 'form', 'pictures'),
    {maxLength: 60, size: 'max'},
  );
  fc.assert(
    fc.property(roles, roles, (shared, own) => {
      const alone = readAll(shared.map(role => ({role})));
      const unread = alone.filter(({state}) => state === 'unread').map(({role}) => role);
      assert.ok(unread.every(role => ['other', 'form', 'pictures'].includes(role)));
      const together = readAll([
        ...shared.map(role => ({role})),
        ...own.map(role => ({role, ownerId: 'a'})),
      ]);
      assert.deepEqual(together.slice(0, shared.length), alone);
    }),
    SEEDED,
  );
});

test('a waiting person gets a slot at once, whatever one package and the background hold', async () => {
  const slots = createSlots({size: 3, kept: 1, background: 1});
  const running = new Map();
  const ranks = {large: 0, small: 0, ahead: 2, opened: 2};
  const ask = (jobId, file) =>
    slots.run(
      {jobId, rank: () => ranks[jobId]},
      () => new Promise(done => running.set(file, done)),
    );
  async function end(file) {
    running.get(file)();
    running.delete(file);
    await turn();
  }

  ask('ahead', 'a1');
  ask('ahead', 'a2');
  ask('opened', 'o1');
  ['l1', 'l2', 'l3'].forEach(file => ask('large', file));
  ask('small', 's1');
  await turn();
  assert.deepEqual([...running.keys()], ['a1', 'l1', 's1']);

  ranks.opened = 0;
  await end('s1');
  assert.deepEqual([...running.keys()], ['a1', 'l1', 'o1']);
  await end('a1');
  await end('o1');
  assert.deepEqual([...running.keys()], ['l1', 'l2']);
});
