import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join, resolve} from 'node:path';
import {TRADE_CODES} from '@bidfinder/core/profile/trades';
import {DAY_MS, localDay} from '@bidfinder/core/units/time';
import {load} from 'js-yaml';
import {noticeRow} from './extract';
import {noticeFilesWithLinks, startFileHost, untilRead} from './fake-files';
import {consentingContractor, unlockCoach} from './fake-model';
import {ROOT, sharedData} from './scratch';
import {startServer} from './server';

const FOLDER = join(ROOT, 'server/test/coach/packages');
const SOURCES_COUNTED = 3;
const DAYS_OPEN = 30;

export const QUESTION_FILES = readdirSync(FOLDER).map(name => join(FOLDER, name));

function readDocument(name, questionFile) {
  const places = [resolve(dirname(questionFile), name), sharedData(`documents/${name}`)];
  const path = places.find(existsSync);
  if (!path) {
    throw new Error(`${name} is neither beside ${questionFile} nor in ../shared/data/documents.`);
  }
  return {name: basename(name), bytes: readFileSync(path)};
}

/** "sow p4 Hot work | form p2 permit": any of these passages is right. */
function readLabel(label, files) {
  return String(label)
    .split(' | ')
    .map(place => {
      const [, file, page, words] = /^(\S+)(?: p(\d+))? (.+)/.exec(place) ?? [];
      if (!files[file]) {
        throw new Error(`"${place}" must give one of the files, then a page and a few words.`);
      }
      return {name: basename(files[file]), page: page ? Number(page) : null, words};
    });
}

export function readPackage(file) {
  const {title, trade, posted, files, answerable, unanswerable} = load(readFileSync(file, 'utf8'));
  const postedAt = new Date(posted);
  if (!title || !TRADE_CODES[trade] || !files || isNaN(postedAt)) {
    throw new Error(`${file} needs a title, trade, posted and files.`);
  }
  return {
    trade,
    postedAt,
    row: noticeRow({
      Title: title,
      Description: '',
      NaicsCode: TRADE_CODES[trade][0],
      PostedDate: localDay(postedAt, 'UTC'),
    }),
    documents: Object.values(files).map(name => readDocument(name, file)),
    questions: [
      ...Object.entries(answerable ?? {}).map(([text, label]) => ({
        text,
        right: readLabel(label, files),
      })),
      ...(unanswerable ?? []).map(text => ({text, right: null})),
    ],
  };
}

/** An unanswerable question passes when the answer is not given as found. */
function passes({right}, {outcome, sources}) {
  if (!right) {
    return outcome !== 'answered';
  }
  return sources
    .slice(0, SOURCES_COUNTED)
    .some(source =>
      right.some(
        ({name, page, words}) =>
          source.name === name && source.page === page && source.quote.includes(words),
      ),
    );
}

/** Serves each package as a bid on a scratch server, and asks its questions over HTTP. `env` may name a model. */
export async function* askAboutPackages(packages, env = {}) {
  const host = await startFileHost();
  let server;
  try {
    const now = Math.max(...packages.map(({postedAt}) => postedAt)) + DAY_MS;
    const ResponseDeadLine = localDay(now + DAYS_OPEN * DAY_MS, 'UTC');
    const rows = packages.map(({row, documents}) => ({
      ...row,
      ResponseDeadLine,
      links: documents.map(host.linkTo),
    }));
    server = await startServer({
      flags: {notices: noticeFilesWithLinks(rows)},
      env: {...host.env, ...env},
      now: new Date(now).toISOString(),
    });
    const user = await consentingContractor(server);
    await unlockCoach(user);
    for (const {trade, row, questions} of packages) {
      await user.patch('/me', {trade});
      await untilRead(user, row.NoticeId);
      for (const question of questions) {
        const {status, body} = await user.post('/coach', {
          text: question.text,
          noticeId: row.NoticeId,
        });
        const answer = status === 200 ? body : null;
        const problem = answer ? null : JSON.parse(server.logLines.at(-1)).msg;
        yield {
          ...question,
          answer,
          problem,
          passed: answer !== null && passes(question, answer),
        };
      }
    }
  } finally {
    await Promise.all([server?.close(), host.close()]);
  }
}

export function scoreOf(results) {
  const tally = group => ({passed: group.filter(({passed}) => passed).length, of: group.length});
  const found = tally(results.filter(({right}) => right));
  const declined = tally(results.filter(({right}) => !right));
  return {
    found,
    declined,
    isMet: found.passed >= 0.9 * found.of && declined.passed === declined.of,
    summary: `Right passage among the first three sources: ${found.passed} of ${found.of}. Unanswerable, and said to be so: ${declined.passed} of ${declined.of}.`,
  };
}
