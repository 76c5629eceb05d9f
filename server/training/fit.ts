// Fits the Coach's weights to the labelled questions: npm run fit-coach [-- subjects | passages]
import {writeFileSync} from 'node:fs';
import {weightsPath, writeFitted} from '../src/coach/ranking/weights-file';
import {fitPassages} from './fit-passages';
import {fitSubjects} from './fit-subjects';

const FITS = {subjects: fitSubjects, passages: fitPassages};

const named = process.argv.slice(2);
const unknown = named.find(name => !Object.hasOwn(FITS, name));
if (unknown) {
  console.error(`Cannot fit "${unknown}". Choose from: ${Object.keys(FITS).join(', ')}.`);
  process.exit(2);
}
for (const [name, fit] of Object.entries(FITS)) {
  if (named.length === 0 || named.includes(name)) {
    writeFileSync(weightsPath(name), writeFitted(await fit()));
  }
}
