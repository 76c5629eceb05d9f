import assert from 'node:assert/strict';
import {test} from 'node:test';
import {matchTrades} from '../../src/matching/match-trades';

const match = (naicsCode, title, productCode = '', description = '') =>
  matchTrades({naicsCode, title, productCode, description});

/** The specialty trades that show the job unfolded. */
const shownTo = (...notice) =>
  match(...notice)
    .filter(({trade, fit}) => trade !== 'general' && fit !== 'other_work')
    .map(({trade}) => trade);

const cardFor = (trade, ...notice) => match(...notice).find(found => found.trade === trade);

function check(cases) {
  for (const [expected, ...notice] of cases) {
    assert.deepEqual(shownTo(...notice), expected, notice.join(' | '));
  }
}

test("each trade's work is found under a general building code", () => {
  check([
    [['hvac'], '236220', 'Z2DA--Replace AHUs 7 and 8'],
    [['roofing'], '236220', 'Re-roof the commissary'],
    [['flooring'], '236220', 'Clinic LVT installation'],
    [['fencing'], '236220', 'Chain-link repairs, motor pool'],
    [['welding'], '236220', 'Weld cracked brackets'],
    [['painting'], '236220', 'REPAINT QUARTERS 12'],
    [['electrical'], '236220', 'Replace 480V switchgear'],
    [['plumbing'], '236220', 'Water heaters for the gym'],
    [['concrete'], '236220', 'Sidewalks around the chapel'],
    [['hvac', 'roofing'], '236220', 'Replace roof & rooftop units'],
  ]);
});

test('a related card quotes the words that put it there, and a plain code match says nothing', () => {
  assert.deepEqual(match('236220', 'Annex Gutters'), [
    {
      trade: 'roofing',
      list: 'related',
      fit: 'likely',
      why: "Not under your trade's code, but the title says “Gutters”.",
    },
    {trade: 'general', list: 'bids', fit: 'likely', why: null},
  ]);
});

test('words that only look like a trade find nothing', () => {
  check([
    [[], '236220', 'Waterproofing and identity proofing'],
    [[], '236220', 'Renovate 3rd floor'],
    [[], '236220', 'Addition to the paint shop'],
    [[], '237990', 'Overhaul tainter gates'],
    [['hvac'], '236220', 'New roof top unit'],
    [['plumbing'], '236220', 'Replace floor drains'],
  ]);
});

test('under a catch-all code, a weak word counts when the product code backs it', () => {
  check([
    [['hvac'], '811310', 'Galley freezer repair', 'J041'],
    [[], '811310', 'Galley freezer repair', 'J073'],
  ]);
});

test('the work is told from its setting', () => {
  check([
    [['roofing'], '236220', 'New roof on the generator shed'],
    [['concrete'], '236220', 'Concrete pad for a chiller'],
    [['electrical'], '236220', 'Fence lighting'],
    [['painting'], '236220', 'Paint fence'],
    [['electrical'], '236220', 'Boiler plant switchgear'],
    [['hvac', 'roofing'], '236220', 'Boiler at the lodge and roof at the barn'],
  ]);
});

test('HVAC and plumbing share a code, and each folds the other', () => {
  assert.deepEqual(cardFor('hvac', '238220', 'Replace backflow preventers'), {
    trade: 'hvac',
    list: 'bids',
    fit: 'other_work',
    why: 'Looks like plumbing work: the title says “backflow”.',
  });
  check([
    [['hvac'], '238220', 'Fans for Dorm 2'],
    [['plumbing'], '238220', 'Leaking valves'],
    [[], '238220', 'Annual sprinkler tests'],
    [['hvac'], '238220', 'Building 9 repairs', 'J041'],
    [['hvac'], '238220', 'J041--Building 9 repairs'],
    [['plumbing'], '238220', 'Building 9 repairs', '', 'Replace two water heaters.'],
    [['hvac', 'plumbing'], '238220', 'Building 9', '', 'Plumbing, Heating, and Air-Conditioning'],
  ]);
});

test('a vague title is unclear under a specific code, and folded under a catch-all', () => {
  assert.equal(cardFor('roofing', '238160', 'Project 27-114').fit, 'unclear');
  assert.equal(cardFor('fencing', '238990', 'Project 27-114').fit, 'other_work');
  assert.equal(cardFor('fencing', '238990', 'Replace the north gate').fit, 'likely');
});

test("a weak word keeps a job in its own code's list beside another trade", () => {
  assert.equal(cardFor('electrical', '238210', 'Power for the new chiller').fit, 'likely');
});

test('a description counts only when one trade stands out in it', () => {
  const roofing = 'Tear off the roof, replace the gutters, and lay a TPO membrane.';
  assert.match(cardFor('roofing', '236220', 'Depot repairs', '', roofing).why, /description/);
  const mixed = `${roofing} Replace HVAC, plumbing, carpet and lighting.`;
  assert.deepEqual(shownTo('236220', 'Depot repairs', '', mixed), []);
});

test('supply orders, design, rentals and ships are not site work', () => {
  check([
    [[], '333415', 'Air conditioning units', '4120'],
    [[], '333415', 'Chiller replacement parts'],
    [[], '333415', 'Chiller replacement', '4120', 'Deliver to the loading dock.'],
    [['hvac'], '333415', 'Chiller replacement', '4120', 'Furnish and install one chiller.'],
    [['hvac'], '333415', 'Purchase and install mini splits', '4120'],
    [[], '238210', 'Electrical supplies'],
    [[], '541330', 'Replace roof', 'C1DA'],
    [[], '236220', 'A/E design for a new roof'],
    [['roofing'], '236220', 'Design-build roofing'],
    [[], '532490', 'Generator rental'],
    [[], '221122', 'Electric service', 'S112'],
    [[], '336413', 'Repair wiring'],
    [[], '336611', 'USNS Example HVAC repair'],
    [['welding'], '336611', 'USNS Example deck welding'],
  ]);
});

test('a blank or shortened code gives related cards only', () => {
  for (const code of ['', '23816', '2381', '23']) {
    const {list, fit} = cardFor('roofing', code, 'Roof repair');
    assert.deepEqual([list, fit], ['related', 'likely'], code);
  }
  assert.equal(cardFor('roofing', '23816', 'Project 27-114').fit, 'unclear');
  assert.equal(cardFor('roofing', '23816', 'Elevator repair'), undefined);
  assert.equal(cardFor('roofing', ' 238160 ', 'Roof repair').list, 'bids');
});

test('General gets building work, not everything', () => {
  assert.equal(cardFor('general', '238350', 'Window replacement').list, 'related');
  assert.equal(cardFor('general', '238990', 'Remodel the bunkhouse').list, 'related');
  assert.equal(cardFor('general', '237990', 'Harbor dredging'), undefined);
  assert.equal(cardFor('general', '237310', 'Road renovation'), undefined);
  assert.equal(cardFor('general', '238220', 'HVAC renovation'), undefined);
  assert.equal(cardFor('general', '236220', 'Industry day').fit, 'other_work');
});

test("a trade's service contracts, gates and replacements under an equipment code are found", () => {
  check([
    [['hvac'], '238220', 'Annual boiler safety survey and calibration', 'H344'],
    [['hvac'], '811310', 'Steam plant quarterly service', 'J044'],
    [['fencing'], '236220', 'Gate repairs, north motor pool', 'Z2PZ'],
    [
      ['fencing'],
      '561621',
      'Maintain the gates at three clinics',
      'J063',
      'Service each gate operator, gate motor and sliding gate.',
    ],
    [[], '237990', 'Reservoir gate repair', 'Z2KB'],
    [['hvac'], '333415', 'Clinic air handler replacement', '4120'],
    [[], '333415', 'Clinic air handler replacement', '4120', 'Supply and delivery of one unit.'],
  ]);
});

test('fire systems, duct cleaning and machine repair are no trade of ours', () => {
  check([
    [[], '238220', 'Lodge fire supression repairs', 'Z1FA'],
    [[], '238220', 'Annual inspection and testing, Building 4', 'H312'],
    [['hvac'], '238220', 'Fire station boiler replacement', 'Z2AA'],
    [[], '238220', 'HVAC duct cleaning, main hospital', 'J041'],
    [[], '811310', 'Heat treat furnace repair', 'J034'],
    [[], '811310', 'CNC mill chiller service', 'J049'],
  ]);
});

test('a code of under six digits hides no building job', () => {
  const tradesOf = (...notice) => match(...notice).map(({trade}) => trade);
  assert.deepEqual(tradesOf('23816', 'Repairs on three offices'), ['roofing']);
  for (const code of ['23', '236', '2362', '23611', '238', '2382']) {
    assert.deepEqual(tradesOf(code, 'Refurbishment of a storehouse', 'Z2AA'), ['general'], code);
  }
  assert.deepEqual(tradesOf('238', 'Re-roof the storehouse'), ['roofing']);
  assert.deepEqual(tradesOf('237', 'Dredge the harbour'), []);
});
