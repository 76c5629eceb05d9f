const {readdirSync} = require('node:fs');
const {join} = require('node:path');

/** From the bottom up. An area may import only those before it, so there can be no circle. */
const AREAS = [
  ...['runtime', 'database', 'needs.ts', 'http', 'limits', 'mail'],
  ...['text', 'matching', 'places', 'facts', 'samples'],
  ...['profiles', 'jobs', 'awards'],
  ...['feed', 'documents', 'wages'],
  ...['billing', 'registration', 'saved', 'scorecards', 'checklist', 'worksheets', 'bids'],
  ...['scheduling', 'calendar', 'updates', 'coach', 'legal'],
  'accounts',
];

const SOURCE = join(__dirname, 'src');
const entries = readdirSync(SOURCE, {withFileTypes: true});
const unplaced = entries.find(entry => entry.isDirectory() && !AREAS.includes(entry.name));
if (unplaced) {
  throw new Error(`Give ${unplaced.name} its place in server/layers.cjs.`);
}

/** For `import/no-restricted-paths`. The files at the top of `src` assemble the server, and stand above every area. */
module.exports = AREAS.map((area, place) => ({
  target: join(SOURCE, area),
  from: entries
    .filter(({name}) => !AREAS.slice(0, place + 1).includes(name))
    .map(({name}) => join(SOURCE, name)),
  message: `${area} may import only the areas before it in server/layers.cjs.`,
}));
