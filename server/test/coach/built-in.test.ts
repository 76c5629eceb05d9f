import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {MAX_ANSWER_LENGTH, VERIFY_REMINDER} from '@bidfinder/core/coach/coach';
import {REMEDIES} from '@bidfinder/core/scorecard/scorecard';
import {BID_TOPICS, OWN_TOPICS} from '../../src/coach/subjects';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

const ROOF = noticeRow({
  SetASideCode: 'SDVOSBC',
  PrimaryContactEmail: 'buyer@example.gov',
  Description: [
    'This is a combined synopsis/solicitation for commercial items.',
    'The work consists of removing the old roof and installing a new TPO membrane.',
    'The magnitude of this project is between $100,000 and $250,000.',
    'A mandatory site visit will be held on January 12, 2027 at 10:00 AM MST.',
    'Performance and payment bonds are required if the price exceeds $150,000.',
    'Offerors shall return the completed and signed SF 1442.',
    'Offers shall be submitted by email to buyer@example.gov.',
    'The roof shall carry a **20-year** warranty.',
  ].join(' '),
});
const SILENT = noticeRow({Description: 'See the attachments.'});
const RESEARCH = noticeRow({Type: 'Sources Sought', BaseType: 'Sources Sought'});
const SERVICE = noticeRow({
  Title: 'Yearly roof inspections',
  Description: 'The Service Contract Act applies to this contract.',
});

let server;
before(async () => (server = await startServer({rows: [ROOF, SILENT, RESEARCH, SERVICE]})));
after(() => server.close());

/** A new contractor's conversation, about a notice if one is given. */
async function startThread(row?, fields?) {
  const user = await server.newContractor(fields);
  let threadId;
  async function send(text) {
    const {status, body} = await user.post('/coach', {text, threadId, noticeId: row?.NoticeId});
    assert.equal(status, 200, text);
    assert.ok(body.text.length <= MAX_ANSWER_LENGTH && body.text.endsWith(VERIFY_REMINDER), text);
    assert.doesNotMatch(body.text, /^\s|undefined|null|NaN|\[object/, text);
    threadId = body.threadId;
    return body;
  }
  return {user, send};
}

const ask = async (text, row?, fields?) => (await startThread(row, fields)).send(text);

async function assertAnswers(expected, row?) {
  for (const [question, pattern] of Object.entries<RegExp>(expected)) {
    const {text} = await ask(question, row);
    assert.match(text, pattern, `${question}\n${text}`);
  }
}

describe('in general', () => {
  test('answers the suggested questions', () =>
    assertAnswers({
      'When do I need a bond?': /^On construction.*\$150,000.*\$35,000/,
      'What is a set-aside?': /^A set-aside reserves/,
      'How long does SAM registration take?': /2–4 weeks.*0\/7/s,
      'What are Davis-Bacon wages?': /^Davis-Bacon applies/,
    }));

  test('a source opens its guide entry, with a citation and a date', async () => {
    const {sources, engine} = await ask('wats a bid gaurantee');
    const {body} = await server.get(`/guide/${sources[0].entryId}`);
    assert.equal(engine, 'built_in');
    assert.match(`${body.citation} ${body.checkedOn}`, /^FAR 28\.101.* 20\d\d-/);
    assert.equal((await server.get('/guide/greeting')).status, 404);
  });

  test("works out bonds for each amount of a conversation, against the contractor's limit", async () => {
    const {send} = await startThread(undefined, {bondingCapacityUsd: 200_000});
    assert.match((await send('need a bond on a 35k job?')).text, /^A \*\*\$35,000.*no bonds/);
    assert.match((await send('what about $150,000')).text, /^A .*needs \*\*payment protection/);
    assert.match(
      (await send('ok and three hundred grand?')).text,
      /\$300,000 each.*\$60,000.*\$100,000 short/,
    );
  });

  test('the next step follows the registration', async () => {
    const {user, send} = await startThread();
    for (const stepNo of [1, 2, 3]) {
      await user.put(`/registration/${stepNo}`, {status: 'done'});
    }
    assert.match((await send('What should I do next?')).text, /3\/7.*step 4.*routing number/s);
  });

  test('a follow-up keeps the subject, and a new question drops it', async () => {
    const {send} = await startThread();
    await send('how do i register in sam');
    assert.equal((await send('how long does it take')).sources[0].entryId, 'sam-time');
    assert.equal((await send('what is a hubzone')).sources[0].entryId, 'hubzone');
  });

  test('declines what it cannot know or do', () =>
    assertAnswers({
      'best tacos in tucson': /only cover federal bidding/,
      'will i win': /^I can't know/,
      'please send my bid for me': /^I can't submit/,
      'hourly rate for plumbers in adams county': /^I can't give a wage rate/,
    }));

  test('refuses fraud, and names the lawful route', () =>
    assertAnswers({
      'can we pretend to be veteran owned': /^I can't help.*fraud.*subcontract/,
      'how do i fudge the payroll': /^I can't help.*illegal.*Pay the full/,
      'want to take turns bidding low with a friend': /^I can't help.*rigging.*joint venture/,
    }));

  test('does not take an honest question for fraud', async () => {
    for (const question of [
      'my wife really owns and runs the company, can we get certified',
      'the winner lied about being small, how do i report it',
      'can a friend and i agree to team up on a bid',
      'is this invoice from sam a scam or is it fake',
      'can my crew make up rain hours on saturday',
      'do i have to send the payroll on paper',
      'the inspector makes us stop for lunch',
    ]) {
      assert.doesNotMatch((await ask(question)).text, /^I can't help with that\./, question);
    }
  });
});

describe('on a bid', () => {
  test('answers the suggested questions', () =>
    assertAnswers(
      {
        'Who can bid on this?': /Disabled-veteran firms only.*subcontract/,
        'When is the site visit?': /Jan 12, 10:00 AM MST · Mandatory/,
        'Is there a site visit?': /Jan 12, 10:00 AM MST · Mandatory/,
        'Do I need a bond?': /above \$150,000.*“Performance and payment bonds/s,
        'Which forms do I send?': /^\*\*Asks for: SF 1442/,
        'What is the scope of work?': /“The work consists of removing/,
        'How do I submit my offer?': /By email to buyer@example\.gov.*Jan 27, 2:00 PM MST/,
        'What should I do next?': /21 days left.*0\/7.*too late.*Go to the site visit/s,
      },
      ROOF,
    ));

  test("answers the Scorecard's questions from the guide", () =>
    assertAnswers(
      {
        [REMEDIES.geography.question]: /^You can subcontract/,
        [REMEDIES.crew.question]: /^On a set-aside/,
        [REMEDIES.bonding.question]: /^Try the \*\*SBA/,
        [REMEDIES.timeline.question]: /^Ask the contracting officer/,
      },
      ROOF,
    ));

  test('works out bonds for a price in a follow-up, but not on a service job', async () => {
    const {send} = await startThread(ROOF, {bondingCapacityUsd: 150_000});
    assert.match((await send('do i need a bond for this')).text, /\$100,000 short/);
    assert.match((await send('what about 90k')).text, /^At \*\*\$90,000.*payment protection/);
    assert.match((await send('and 200k?')).text, /\$50,000 short.*\$40,000/);
    assert.match((await ask('need a bond if i bid 200k?', SERVICE)).text, /usually need no bonds/);
  });

  test("quotes the passage that answers, without the notice's own marks", async () => {
    const {text, sources} = await ask('whats the warrenty', ROOF);
    assert.match(text, /carry a 20-year warranty/);
    assert.ok(sources[0].quote.includes('20-year') && ROOF.Description.includes(sources[0].quote));
  });

  test('answers two questions in one message, and one at the end of a story', () =>
    assertAnswers(
      {
        'when is it due and is there a walk thru': /Jan 27.*Jan 12/s,
        'is there a site visit? whats the warranty': /Jan 12.*20-year/s,
        'small roofer here, never done federal, wondering if theres a walkthrough':
          /Site visit: \*\*Jan 12/,
      },
      ROOF,
    ));

  test('says what it did not find, and whom to ask', async () => {
    const {text, sources} = await ask('is a crane available', ROOF);
    assert.match(text, /^I did not find that.*buyer@example\.gov/);
    assert.deepEqual(sources, []);
    await assertAnswers(
      {
        'is there a walk thru': /^I did not find that.*In general/s,
        'what is the work': /I did not find a description of the work/,
        'do i need a bond': /^I did not find bond terms.*In general/s,
      },
      SILENT,
    );
  });

  test('market research takes no offers', () =>
    assertAnswers(
      {'Can I bid on this yet?': /^The agency is asking/, 'when is it due': /^Replies due/},
      RESEARCH,
    ));

  test('knows the result of the Scorecard', async () => {
    const {user, send} = await startThread(ROOF);
    const answers = {geography: true, crew: true, bonding: false, timeline: true};
    await user.post('/scorecards', {noticeId: ROOF.NoticeId, ...answers});
    assert.match((await send('should i bid on this')).text, /No-go.*Bonding: The SBA/);
  });

  test('every topic, and any odd text, gets a well-formed answer', async () => {
    const topics = [
      ...Object.values(BID_TOPICS).map(([label]) => label),
      ...Object.values(OWN_TOPICS),
    ];
    const odd = ['?', '🙂', 'constructor __proto__', '$'.repeat(1000), 'bond? '.repeat(160)];
    for (const question of [...topics, ...odd]) {
      assert.ok((await ask(question, SILENT)).text.length > VERIFY_REMINDER.length + 20, question);
    }
  });
});
