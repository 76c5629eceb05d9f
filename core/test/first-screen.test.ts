import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {describeNewestChange} from '../src/bids/amendment-words';
import {keyDates} from '../src/bids/key-dates';
import {gistOfWork} from '../src/bids/work-gist';
import {describeWork} from '../src/bids/work-words';
import {describeBonds} from '../src/bonding/words';
import {mostUsefulDocument} from '../src/documents/first-document';
import {anySituation, bidWith, NOW, QUOTED, SEEDED, ZONE} from './support/situation';

const datesOf = bid =>
  keyDates(bidWith(bid), NOW, ZONE).map(({name, standing}) => `${name} ${standing}`);

test('the dates stand in order, and the next is the first that has not passed', () => {
  const facts = {
    visitSignUp: {date: '2027-01-05'},
    siteVisit: {offered: true, date: '2027-01-12'},
    questionsDue: {date: '2027-01-06'},
  };
  assert.deepEqual(datesOf({facts}), [
    'visitSignUp passed',
    'questionsDue next',
    'siteVisit later',
    'deadline later',
  ]);
  assert.deepEqual(datesOf({facts: {siteVisit: {offered: true, date: null}}}), [
    'siteVisit later',
    'deadline next',
  ]);
  assert.deepEqual(datesOf({deadlineWithdrawn: true, facts: {siteVisit: {offered: false}}}), [
    'deadline later',
  ]);
  const disputed = {questionsDue: {date: '2027-01-04', disagreement: {date: '2027-01-14'}}};
  assert.deepEqual(datesOf({facts: disputed}), ['questionsDue next', 'deadline later']);
  assert.deepEqual(datesOf({status: 'cancelled'}), ['deadline passed']);
});

test('any job has its days in order, each event once, and at most one next', () => {
  fc.assert(
    fc.property(anySituation, ({bid}) => {
      const dates = keyDates(bid, NOW, ZONE);
      const days = dates.flatMap(({day}) => day ?? []);
      assert.deepEqual(days, days.toSorted());
      assert.equal(new Set(dates.map(({name}) => name)).size, dates.length);
      return dates.filter(({standing}) => standing === 'next').length <= 1;
    }),
    SEEDED,
  );
});

test("the newest change is a moved date where there is one, and else the buyer's own words", () => {
  const version = (...changes) => [{postedAt: '2027-01-05T15:00:00Z', changes}];
  const reworded = {what: 'description', from: null, to: null};
  const moved = {what: 'deadline', from: '2027-01-20', to: '2027-01-27'};
  const namedAmendments = [{...QUOTED, number: 2, quote: 'Amendment 0002 adds the gutters.'}];
  const change = bid => describeNewestChange(bidWith(bid), ZONE);
  assert.equal(change({}), null);
  assert.match(
    change({amendments: version(reworded, moved), namedAmendments}).text,
    /^The deadline moved[^.]+\.$/,
  );
  assert.match(change({amendments: version(reworded), namedAmendments}).text, /adds the gutters/);
  for (const quote of ['AMENDMENT/MODIFICATION NUMBER 002', 'Amendment 0002 is attached.']) {
    const bare = [{...namedAmendments[0], quote}];
    assert.equal(change({namedAmendments: bare}).text, 'Read it to see what changed');
  }
  assert.equal(change({namedAmendments}).label, 'Amendment 0002');
  assert.equal(change({amendments: version(reworded)}).label, 'Changed Jan 5');
});

test('the work is shown without a stock opening, and never with a qualifier cut off', () => {
  const work = 'replace 400 feet of chain link fence.';
  for (const opening of [
    'The contractor shall furnish all labor, materials, and equipment necessary to ',
    'Scope of Work: Provide all plant, labor, special tools, transportation and supervision required to ',
    'Project Title: Replace Fence Project Location: Lakewood This project is all labor, tools and materials to ',
    'Solicitation number 12AB27Q0001 is issued as a Request for Quotation (RFQ) for ',
  ]) {
    assert.equal(gistOfWork(opening + work), `…${work}`);
  }
  for (const whole of [
    'Replace the fence, and haul the old materials and equipment to the landfill at the north gate.',
    'Replace the fence. Provide all labor, materials and tools for the whole of the north perimeter.',
    `The Government will furnish the labor, materials and equipment to ${work}`,
    `The job does not include labor, tools or supplies to ${work}`,
    'Provide all labor, materials and equipment to do the job.',
  ]) {
    assert.equal(gistOfWork(whole), whole);
  }
});

test('with no sentence on the work, a short notice shows and a long one does not', () => {
  assert.equal(describeWork(bidWith({description: 'Chiller\nupkeep.'})).text, 'Chiller upkeep.');
  assert.match(
    describeWork(bidWith({description: 'Clauses apply. '.repeat(30)})).text,
    /^No description/,
  );
});

test('one bond without the other is said so', () => {
  const bonds = {required: true, performanceBond: false, paymentBond: true};
  assert.equal(describeBonds(bidWith({facts: {bonds}}), null).headline, 'Payment bond only');
});

test('Documents opens on what tells most, and never on an empty notice', () => {
  const file = (id, state = 'ready') => ({
    id,
    name: id,
    state,
    viewerPath: state === 'ready' ? '/view' : null,
  });
  const first = (description, files, more?) =>
    mostUsefulDocument(bidWith({description, documents: [file('notice'), ...files], ...more}));
  const long = 'Replace the roof. '.repeat(30);
  const pile = ['Wage_Determination.pdf', 'Amendment 1.pdf', 'Att_2_SOW.pdf', 'Photos.pdf'].map(
    name => file(name),
  );
  assert.equal(first('', pile), 'Att_2_SOW.pdf');
  assert.equal(first('See attached.', pile.slice(0, 2)), 'Amendment 1.pdf');
  assert.equal(first(long, pile.slice(0, 2)), 'notice');
  assert.equal(first('', [file('a.pdf', 'locked'), file('b.pdf', 'reading')]), 'b.pdf');
  assert.equal(first('', [file('a.pdf', 'locked')]), 'a.pdf');
  assert.equal(first('See attached.', [file('a.pdf', 'locked')]), 'notice');
  const work = {...QUOTED, source: {documentId: 'b.pdf'}};
  assert.equal(first(long, [file('a.pdf'), file('b.pdf')], {work}), 'b.pdf');
});
