import assert from 'node:assert/strict';
import {appendFileSync, cpSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {readVocabulary, tradeWords} from '../../src/matching/vocabulary';
import {shippedFile} from '../../src/runtime/paths';
import {StartupError} from '../../src/runtime/startup-error';
import {findPhrases} from '../../src/text/phrases';
import {scratchFolder} from '../support/scratch';

function editedCopy(file, added) {
  const folder = scratchFolder();
  cpSync(shippedFile('data/matching'), folder, {recursive: true});
  appendFileSync(join(folder, file), added);
  return folder;
}

test('an added phrase is found in the plural and in any case, from a file saved by Notepad', () => {
  const folder = editedCopy('roofing.txt', '\n[Work]\nthatch panel, # a comment\n');
  const file = join(folder, 'roofing.txt');
  writeFileSync(file, `\ufeff${readFileSync(file, 'utf8').replaceAll('\n', '\r\n')}`);
  const [found] = findPhrases(readVocabulary(folder).phrases, tradeWords('New THATCH-PANELS'));
  assert.deepEqual(found.meanings, [{sense: 'work', trade: 'roofing'}]);
});

test('a mistake is named with its file and line', () => {
  const mistakes = [
    ['[Wrok]\nthatch', /"thatch" must stand under one of \[Work\]/],
    ['[Work]\nthatch(ing)?', /must be plain words/],
    ['[Work]\nthatch; reed', /with commas between entries/],
    ['[Product codes]\nroofing', /"roofing" is not a NAICS or product code/],
    ['[Hints]\nshingles', /already under another heading in roofing.txt/],
    ['[Work]\nelevator', /already under another heading in common.txt/],
  ];
  for (const [added, message] of mistakes) {
    const folder = editedCopy('roofing.txt', added);
    const line = readFileSync(join(folder, 'roofing.txt'), 'utf8').split('\n').length;
    assert.throws(
      () => readVocabulary(folder),
      error =>
        error instanceof StartupError &&
        message.test(error.message) &&
        error.message.includes(`roofing.txt, line ${line}:`),
      added,
    );
  }
});

test('a missing file is named', () => {
  const folder = editedCopy('hvac.txt', '');
  rmSync(join(folder, 'hvac.txt'));
  assert.throws(() => readVocabulary(folder), /hvac.txt is missing/);
});
