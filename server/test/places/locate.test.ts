import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {locate} from '../../src/places/locate';
import {assertNoRunaway, SEEDED, textOf} from '../matching/hostile-text';

const BLANK = {street: '', city: '', state: '', zip: '', country: '', title: '', description: ''};

/** Such as "Boston, MA by zip", "MA", "Japan" or "nowhere". */
function where(clues) {
  const place = locate({...BLANK, ...clues});
  return place.popLat === null
    ? (place.popCountry ?? place.popState ?? 'nowhere')
    : `${place.popCity}, ${place.popState} by ${place.placedBy}`;
}

function check(cases) {
  for (const [clues, expected] of cases) {
    assert.equal(where(clues), expected, JSON.stringify(clues));
  }
}

test('the surest clue wins: ZIP, city, address, title, description', () => {
  const text = {title: 'Roof, Tulsa, OK', description: 'The work is in Reno, Nevada.'};
  const street = '9 Elm St, Fargo, ND';
  check([
    [{...text, street, zip: '02108'}, 'Boston, MA by zip'],
    [{...text, street, city: 'Boise', state: 'ID'}, 'Boise, ID by city'],
    [{...text, street}, 'Fargo, ND by address'],
    [text, 'Tulsa, OK by text'],
    [{...text, title: 'Roof'}, 'Reno, NV by text'],
    [{}, 'nowhere'],
  ]);
});

test('a ZIP is read as spreadsheets and people leave it', () => {
  for (const zip of ['02108', ' 02108 ', '02108-1234', '021081234', '2108', '21081234']) {
    assert.equal(locate({...BLANK, zip}).popZip, '02108', zip);
  }
  assert.equal(where({zip: '901'}), 'San Juan, PR by zip');
});

test('a ZIP that contradicts its state holds only when the city is there', () => {
  check([
    [{zip: '80202', city: 'Tulsa', state: 'OK'}, 'Tulsa, OK by city'],
    [{zip: '80202', state: 'OK'}, 'OK'],
    [{zip: '80202', city: 'Denver', state: 'CA'}, 'Denver, CO by zip'],
    [{zip: '20301', city: 'Arlington', state: 'VA'}, 'Arlington, VA by zip'],
    [{zip: '00000', city: 'Tulsa', state: 'OK'}, 'Tulsa, OK by city'],
  ]);
});

test('cities are found in their usual spellings, and junk is not a city', () => {
  check([
    [{city: 'SAINT LOUIS', state: 'Missouri'}, 'St. Louis, MO by city'],
    [{city: 'Ft Worth', state: 'US-TX'}, 'Fort Worth, TX by city'],
    [{city: 'Mayaguez', state: 'pr'}, 'Mayagüez, PR by city'],
    [{city: 'Tinker Air Force Base', state: 'OK'}, 'Oklahoma City, OK by city'],
    [{city: 'Tulsa, OK'}, 'Tulsa, OK by city'],
    [{city: 'Seattle'}, 'Seattle, WA by city'],
    [{city: 'Springfield'}, 'nowhere'],
    ...['0', '48376', 'See attachment 2', 'N/A'].map(city => [{city, state: 'VA'}, 'VA']),
  ]);
});

test('a free-text address gives its ZIP or its town, never its house number', () => {
  check([
    [{street: '1 Main St, Anytown, MA 02108-1111'}, 'Boston, MA by address'],
    [{street: '80202 County Road 5'}, 'nowhere'],
    [{street: '12 Dock Road Wilmington DE'}, 'Wilmington, DE by address'],
    [{street: '12 Dock Road, Astoria', state: 'OR'}, 'Astoria, OR by address'],
  ]);
});

test('a foreign job gets its country and no point, even with a five-digit postcode', () => {
  check([
    [{country: 'DEU', city: 'Frankfurt', zip: '60435'}, 'Germany'],
    [{state: 'DE-RP', zip: '54529'}, 'Germany'],
    [{street: 'Ramstein Air Base', zip: '66877'}, 'Germany'],
    [{title: 'Repave apron, Misawa AB'}, 'Japan'],
    [{title: 'New gate, U.S. Embassy', description: 'Post in Lima, Peru. Washington, DC.'}, 'Peru'],
    [{country: 'ZZZ'}, 'Outside the US'],
    [{country: 'USA', city: 'APO', state: 'AE', zip: '09012'}, 'Outside the US'],
    [{zip: '96970'}, 'Marshall Islands'],
  ]);
});

test('territories and namesakes of countries stay at home', () => {
  check([
    [{country: 'GUM', zip: '96929'}, 'Yigo, GU by zip'],
    [{city: 'APO', zip: '96543', title: 'Andersen AFB roofs'}, 'Yigo, GU by text'],
    [{country: 'AFG', state: 'CO', zip: '80202'}, 'Denver, CO by zip'],
    [{title: 'Armory roof in Peru, Indiana'}, 'Peru, IN by text'],
    [{title: 'Fence, Jordan Lake'}, 'nowhere'],
    [{title: 'Fences in New Mexico'}, 'NM'],
    [{description: 'No goods from China, Iran, or Russia.'}, 'nowhere'],
  ]);
});

test('installations are found by their short names, park codes and VA project numbers', () => {
  check([
    [{title: 'WPAFB hangar doors'}, 'Dayton, OH by text'],
    [{title: 'Ft. Bragg barracks'}, 'Fort Bragg, NC by text'],
    [{title: 'Pier, Fort Bragg, CA'}, 'Fort Bragg, CA by text'],
    [{title: 'Z--ROMO 1234 paint cabins'}, 'Estes Park, CO by text'],
    [{title: 'Contact Ana Romo'}, 'nowhere'],
    [{title: 'USP Atwater showers'}, 'Atwater, CA by text'],
    [{title: 'Z1DA--589A5-27-101 Replace pumps'}, 'Topeka, KS by text'],
    [{title: 'Dayton VA Medical Center roof'}, 'Dayton, OH by text'],
    [{title: 'Depot roof, Dayton, VA'}, 'Dayton, VA by text'],
    [{title: 'Depot roof, Alexandria VA'}, 'nowhere'],
    [{title: 'Depot roof, Alexandria VA 22314'}, 'Alexandria, VA by text'],
    [{title: 'Marion VAMC roof'}, 'nowhere'],
    [{title: 'Marion VAMC roof', state: 'IN'}, 'Marion, IN by text'],
    [{title: 'Tulsa Federal Building roof'}, 'Tulsa, OK by text'],
    [{title: 'USS Pearl Harbor clutch'}, 'nowhere'],
  ]);
});

test('the buying office, a vendor and the address for offers are never the work site', () => {
  const offices = [
    'Mail quotes to 100 Main Street, Tulsa, OK 74103.',
    'Offers must be received at the front desk, Fort Sill, OK by noon.',
    'The 99th Contracting Squadron at Nellis AFB seeks roofers.',
    'The Corps of Engineers, Omaha, NE intends to award one contract.',
    'Example Pumps Inc. is located in Dayton, Ohio.',
  ];
  for (const description of offices) {
    assert.equal(where({description}), 'nowhere', description);
    assert.equal(
      where({description: `The site is located in Moab, Utah. ${description}`}),
      'Moab, UT by text',
    );
  }
});

test('text that disagrees with itself or with the state gives no point', () => {
  check([
    [{description: 'Roofs in Tulsa, OK and Reno, NV.'}, 'nowhere'],
    [{state: 'TX', title: 'Roof, Tulsa, OK'}, 'TX'],
    [{state: 'TX', description: 'Fences in Houston and Trinity counties.'}, 'TX'],
    [{description: 'Quote one Price, IN FULL.'}, 'nowhere'],
  ]);
});

const PIECES =
  'Tulsa|OK|, VA|Fort Bragg |Japan|at |Submit |80202|2108|DEU|USA|Embassy |Inc. |554-27-101|Federal Building|located in '.split(
    '|',
  );

test('any input gives a whole place or none, inside the state that it names', () => {
  const field = fc.oneof(fc.constant(''), fc.constantFrom(...PIECES), textOf(PIECES));
  const clues = fc.record(Object.fromEntries(Object.keys(BLANK).map(name => [name, field])));
  fc.assert(
    fc.property(clues, given => {
      const place = locate(given);
      assert.equal(
        Number.isFinite(place.popLat + place.popLon) && place.popLat !== null,
        place.placedBy !== null,
      );
      assert.ok(!place.placedBy || (place.popCity && place.popState));
      assert.ok(!place.popCountry || (!place.placedBy && !place.popState && !place.popZip));
      const inTexas = locate({...given, state: 'TX', zip: '', country: ''});
      assert.equal(inTexas.popState, 'TX');
    }),
    SEEDED,
  );
});

test('no text of 32,000 characters runs away', () => {
  assertNoRunaway(PIECES, text => {
    for (const name of Object.keys(BLANK)) {
      locate({...BLANK, [name]: text});
    }
    locate({...BLANK, state: 'OK', description: text});
  });
});

test('a twin city is in the state of its ZIP', () => {
  check([
    [{city: 'Kansas City', zip: '64128'}, 'Kansas City, MO by zip'],
    [{city: 'Kansas City', zip: '66101'}, 'Kansas City, KS by zip'],
    [{city: 'Texarkana', zip: '75501'}, 'Texarkana, TX by zip'],
    [{city: 'Bristol', zip: '24201'}, 'Bristol, VA by zip'],
  ]);
});

test("a whole address that the text gives as the work site outweighs a town's name, but not a ZIP", () => {
  const description =
    'Project Location: the clinic, 12 Elm Rd, Springfield, OH 45503. Send offers by mail.';
  check([
    [
      {
        city: 'Springboro',
        state: 'OH',
        description: description.replace('Springfield, OH 45503', 'Toledo, OH 43604'),
      },
      'Toledo, OH by text',
    ],
    [{city: 'Dayton', state: 'OH', description}, 'Dayton, OH by city'],
    [{zip: '44114', description}, 'Cleveland, OH by zip'],
    [
      {
        city: 'Akron',
        state: 'OH',
        description: description.replace('Project Location', 'Issued by'),
      },
      'Akron, OH by city',
    ],
  ]);
});
