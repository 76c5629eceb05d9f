import {lazily} from './data-files';
import {allEntries, type Entry} from './guide';

/** What a bid's own fields and facts settle: how a choice names it, and the guide's entry on it. */
export const BID_TOPICS = {
  deadline: ['When it is due', 'deadline-hour'],
  scope: ['What the work is', 'reading-a-bid'],
  value: ['The size of the job', 'magnitude'],
  place: ['Where the job is', null],
  contact: ['Whom to contact', 'people'],
  siteVisit: ['The site visit', 'site-visit'],
  visitSignUp: ['Signing up for the site visit', 'base-access'],
  questionsDue: ['When questions are due', 'questions'],
  performance: ['The time to finish', 'start-work'],
  bonds: ['The bonds for this job', 'bonds-when'],
  bidGuarantee: ['The bid guarantee for this job', 'bid-guarantee'],
  wages: ['The wage rules on this job', 'davis-bacon'],
  wageRates: ['The wage rates on this job', 'wage-rates'],
  liquidatedDamages: ['The charge for finishing late', 'late-finish'],
  forms: ['What to send', 'bid-package'],
  submission: ['How to send it', 'how-to-submit'],
  eligibility: ['Who can bid', 'small-business'],
  awardBasis: ['How the winner is picked', 'lpta'],
  listing: ['The agency, number and NAICS code', null],
  amendments: ['What has changed', 'amendments'],
  nextSteps: ['What to do next on this bid', null],
  fit: ['Whether it suits you', 'scorecard'],
  files: ['Which files I have read', null],
} as const satisfies Record<string, [label: string, entryId: string | null]>;

/** What the contractor's own data settles. */
export const OWN_TOPICS = {
  next: 'What to do next',
  ready: 'Whether you can bid yet',
  jobs: 'Jobs near you',
  due: 'What is due soon',
  status: 'The set-asides that you can bid',
  profile: 'Your profile',
} as const;

export type BidTopic = keyof typeof BID_TOPICS;
export type OwnTopic = keyof typeof OWN_TOPICS;

/** Something that a question can be about. Subjects of one `family` share weights and follow-ups. */
export type Subject = {id: string; label: string; family: string} & (
  | {kind: 'entry' | 'cheat'; entry: Entry}
  | {kind: 'bid'; topic: BidTopic; entry: Entry | undefined}
  | {kind: 'own'; topic: OwnTopic; entry?: undefined}
  | {kind: 'passage'; entry?: undefined}
);

/** Whatever only a bid's documents could say. */
export const PASSAGE = 'bid:passage';

function subjectsOfEntry(entry: Entry): Subject[] {
  const family = entry.subject === 'replies' ? entry.id : entry.subject.split('-')[0]!;
  const asked: Subject = {id: entry.id, label: entry.title, family, kind: 'entry', entry};
  // Asking what a rule is and asking how to break it get the same rule, but only one is refused.
  return entry.subject === 'refusals'
    ? [asked, {...asked, id: `cheat:${entry.id}`, kind: 'cheat'}]
    : [asked];
}

export const allSubjects = lazily((): Subject[] => [
  ...allEntries().flatMap(subjectsOfEntry),
  ...Object.entries(OWN_TOPICS).map(([topic, label]): Subject => ({
    id: `my:${topic}`,
    label,
    family: 'own',
    kind: 'own',
    topic: topic as OwnTopic,
  })),
  ...Object.entries(BID_TOPICS).map(([topic, [label, entryId]]): Subject => ({
    id: `bid:${topic}`,
    label,
    family: 'bid',
    kind: 'bid',
    topic: topic as BidTopic,
    entry: allEntries().find(({id}) => id === entryId),
  })),
  {id: PASSAGE, label: 'The documents', family: 'documents', kind: 'passage'},
]);

const byId = lazily(() => new Map(allSubjects().map(subject => [subject.id, subject])));

export const findSubject = (id: string | null | undefined): Subject | undefined =>
  byId().get(id ?? '');

export const needsBid = ({kind}: Subject): boolean => kind === 'bid' || kind === 'passage';
