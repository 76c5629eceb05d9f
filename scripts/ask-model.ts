// Asks questions about bid packages through the Coach, with the model that the COACH_ settings name.
import {parseArgs} from 'node:util';
import {describeSource} from '@bidfinder/core/documents/passages';
import {givenSettings} from '../server/src/runtime/env';
import {
  askAboutPackages,
  QUESTION_FILES,
  readPackage,
  scoreOf,
} from '../server/test/support/package-questions';

const FAILURES_IN_A_ROW = 3;

function show({text, right, passed, answer, problem}) {
  const sources = (answer?.sources ?? []).map(source =>
    source.kind === 'document'
      ? `- ${describeSource(source)}: ${source.quote}`
      : `- ${source.name}`,
  );
  const lines = [...(answer?.text ?? problem).split(/\n+/), ...sources];
  console.log(`${passed ? 'PASS' : 'MISS'} ${text}${right ? '' : ' (unanswerable)'}`);
  console.log(lines.map(line => `     ${line.replace(/\p{Cc}/gu, ' ')}\n`).join(''));
}

async function main() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'built-in': {type: 'boolean'}},
  });
  if (!values['built-in'] && !givenSettings(process.env).COACH_BASE_URL) {
    throw new Error('Set COACH_BASE_URL and COACH_MODEL, or pass --built-in.');
  }
  // Only the Coach's settings are taken, so the operator's database is never touched.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('COACH_'));
  const env = values['built-in'] ? {} : Object.fromEntries(settings);
  const packages = (positionals.length > 0 ? positionals : QUESTION_FILES).map(readPackage);

  const results = [];
  for await (const result of askAboutPackages(packages, env)) {
    results.push(result);
    show(result);
    if (
      results.slice(-FAILURES_IN_A_ROW).filter(({answer}) => !answer).length === FAILURES_IN_A_ROW
    ) {
      throw new Error(`Stopped after ${FAILURES_IN_A_ROW} failures in a row.`);
    }
  }
  const {isMet, summary} = scoreOf(results);
  console.log(summary);
  return isMet ? 0 : 1;
}

process.exitCode = await main().catch(error => {
  console.error(error.message);
  return 2;
});
