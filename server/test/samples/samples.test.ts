import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TRADE_CODES} from '@bidfinder/core/profile/trades';
import {parse} from 'csv-parse/sync';
import iconv from 'iconv-lite';
import {sampleDocument} from '../../src/samples/sample-documents';
import {sampleJobs} from '../../src/samples/sample-jobs';
import {sampleNotices} from '../../src/samples/sample-notices';
import {solicitationPages} from '../../src/samples/sample-pages';
import {dayFromToday} from '../../src/samples/sample-wording';
import {assertTrueQuotes, pdfPages, POSTED_AT as NOW, read} from '../facts/reading';

const NEXT_DAY = new Date('2027-01-07T16:00:00Z');
const rowsAt = now =>
  parse(iconv.decode(Buffer.from(sampleNotices(now).extract), 'windows-1252'), {columns: true});
const urlsAt = now => [...new Set(Object.values(sampleNotices(now).attachments).flat())];
const urlOf = ending => urlsAt(NOW).find(url => url.endsWith(ending));

const pagesOf = async ending => pdfPages((await sampleDocument(urlOf(ending), NOW)).bytes);

test('the extract has 47 columns, and Colorado jobs under the codes of every trade', () => {
  const rows = rowsAt(NOW);
  assert.equal(Object.keys(rows[0]).length, 47);
  assert.equal(new Set(rows.map(row => row.NoticeId)).size, rows.length);
  for (const [trade, codes] of Object.entries(TRADE_CODES)) {
    const near = rows.filter(row => row.PopState === 'CO' && codes.includes(row.NaicsCode));
    assert.ok(near.length >= 2, trade);
  }
  assert.ok(rows.every(row => Date.parse(row.PostedDate.slice(0, 10)) < NOW.getTime()));
});

test('ids stay from day to day, while deadlines and file URLs move', () => {
  const [today, tomorrow] = [rowsAt(NOW), rowsAt(NEXT_DAY)];
  assert.deepEqual(
    today.map(row => row.NoticeId),
    tomorrow.map(row => row.NoticeId),
  );
  const due = rows => rows.find(row => row['Sol#'] === 'SAMPLE-002').ResponseDeadLine;
  assert.deepEqual(
    [due(today), due(tomorrow)],
    ['2027-01-08T14:00:00-07:00', '2027-01-09T14:00:00-07:00'],
  );
  const old = new Set(urlsAt(NOW));
  assert.ok(urlsAt(NEXT_DAY).every(url => !old.has(url)));
});

test('a sample solicitation gives its facts, each on its page', async () => {
  const pages = await pagesOf('SAMPLE-001/Solicitation.pdf');
  const facts = read(...pages);
  assertTrueQuotes(facts, pages);
  assert.ok(pages.every(page => page.startsWith('SAMPLE')));
  assert.deepEqual(
    'value siteVisit questionsDue performance bonds bidGuarantee wages liquidatedDamages forms submission'
      .split(' ')
      .map(name => facts[name]?.source.page),
    [3, 4, 4, 3, 3, 3, 3, 3, 4, 4],
  );
  assert.match(facts.siteVisit.quote, /^An organized site visit .* urged to attend\.$/);
  assert.deepEqual([facts.bonds.aboveUsd, facts.bidGuarantee.percent], [150_000, 20]);
});

test("every solicitation's words read back as its job's figures", () => {
  for (const job of sampleJobs('2027-01-06')) {
    const facts = read(...solicitationPages(job).map(page => page.flat().join('\n')));
    const dayOf = days => (days === undefined ? null : dayFromToday(job, days));
    assert.deepEqual(
      [
        facts.value ? [facts.value.lowUsd, facts.value.highUsd] : undefined,
        facts.siteVisit.date,
        facts.siteVisit.mandatory === true,
        facts.questionsDue?.date ?? null,
        facts.performance.days,
        facts.submission.method,
      ],
      [
        job.value,
        dayOf(job.visit?.inDays),
        job.visit?.mandatory === true,
        dayOf(job.questionsInDays),
        job.performanceDays,
        job.portal ? 'portal' : 'email',
      ],
      job.number,
    );
  }
});

test('an amendment names the deadline of the newest notice', async () => {
  const [page] = await pagesOf('SAMPLE-004/Amendment-0001.pdf');
  assert.match(page.replaceAll('\n', ' '), /to February 1, 2027 at 2:00 PM MST/);
  const newest = rowsAt(NOW).find(row => row['Sol#'] === 'SAMPLE-004');
  assert.equal(newest.ResponseDeadLine, '2027-02-01T14:00:00-07:00');
});

test('one file is a scan, one is missing, and the rest can all be made', async () => {
  assert.deepEqual(await pagesOf('Drawings.pdf'), ['']);
  const missing = [];
  for (const url of urlsAt(NOW)) {
    if (!(await sampleDocument(url, NOW))) {
      missing.push(url);
    }
  }
  assert.deepEqual(missing, [urlOf('Photos.pdf')]);
});

test('other URLs give nothing', async () => {
  for (const url of [
    'sample:',
    'sample:2027-13-45/SAMPLE-001/Scope.pdf',
    'sample:2027-01-06/../jobs.json',
  ]) {
    assert.equal(await sampleDocument(url, NOW), null);
  }
});
