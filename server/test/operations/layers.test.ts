import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {ROOT} from '../support/scratch';

test('the lint refuses an import from above, even of a type', async () => {
  const eslint = new ESLint({cwd: ROOT});
  async function isRefused(from) {
    const code = `export type {Anything} from '${from}';\n`;
    const [{messages}] = await eslint.lintText(code, {filePath: 'server/src/jobs/tables.ts'});
    return messages.some(({ruleId}) => ruleId === 'import/no-restricted-paths');
  }
  assert.ok(await isRefused('../documents/tables'));
  assert.ok(await isRefused('../services'));
  assert.ok(!(await isRefused('../profiles/tables')));
});
