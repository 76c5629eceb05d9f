import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

const rows = [
  noticeRow({
    Title: 'Roof; gutters, and \\ flashing\rEND:VEVENT',
    Description:
      'A mandatory site visit will be held on January 12, 2027 at 10:00 AM. Questions are due by January 15, 2027.',
  }),
  noticeRow({ResponseDeadLine: '2027-01-31'}),
  noticeRow({ResponseDeadLine: '2027-01-27T14:00:00'}),
];
let server;
before(async () => (server = await startServer({rows})));
after(() => server.close());

async function linesOf(row, name) {
  const {body, headers} = await server.get(`/bids/${row.NoticeId}/calendar.ics`);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  const lines = body.replace(/\r\n[ \t]/g, '').split(/[\r\n]+/);
  return lines.filter(line => line.startsWith(name));
}

test('the deadline is an instant, and dates from the text are whole days', async () => {
  assert.deepEqual(await linesOf(rows[0], 'DTSTART'), [
    'DTSTART:20270127T210000Z',
    'DTSTART;VALUE=DATE:20270112',
    'DTSTART;VALUE=DATE:20270115',
  ]);
  assert.match((await linesOf(rows[0], 'SUMMARY'))[1], /^SUMMARY:Mandatory site visit 10:00 AM: /);
});

test('a title stays text', async () => {
  assert.equal((await linesOf(rows[0], 'END:VEVENT')).length, 3);
  assert.ok((await linesOf(rows[0], 'SUMMARY'))[0].includes(String.raw`Roof\; gutters\, and \\ `));
});

test('a deadline without an hour or a zone is given none', async () => {
  assert.deepEqual(await linesOf(rows[1], 'DTSTART'), ['DTSTART;VALUE=DATE:20270131']);
  assert.deepEqual(await linesOf(rows[1], 'DTEND'), ['DTEND;VALUE=DATE:20270201']);
  assert.deepEqual(await linesOf(rows[2], 'DTSTART'), ['DTSTART;VALUE=DATE:20270127']);
  assert.match((await linesOf(rows[2], 'SUMMARY'))[0], /2:00 PM \(zone not stated\)/);
});
