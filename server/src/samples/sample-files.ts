import {takesOffers, type SampleJob} from './sample-jobs';

export const FILE_NAMES = {
  solicitation: 'Solicitation.pdf',
  scope: 'Scope.pdf',
  wages: 'Wages.pdf',
  amendment: 'Amendment-0001.pdf',
  scanned: 'Drawings.pdf',
  missing: 'Photos.pdf',
} as const;

export type FileKind = keyof typeof FILE_NAMES;

export function filesOf(job: SampleJob, {amended}: {amended: boolean}): FileKind[] {
  if (job.withoutFiles || !takesOffers(job)) {
    return [];
  }
  return [
    'solicitation',
    'scope',
    'wages',
    ...(job.extraFile ? [job.extraFile] : []),
    ...(amended ? (['amendment'] as const) : []),
  ];
}

/** Notice ids stay while dates move, so the day is in the URL and no cached copy outlives it. */
export function fileUrl(job: SampleJob, kind: FileKind): string {
  return `sample:${job.today}/${job.number}/${FILE_NAMES[kind]}`;
}

export function dayOfFileUrl(url: string): string | null {
  const day = /^sample:(\d{4}-\d\d-\d\d)\//.exec(url)?.[1];
  return day && !Number.isNaN(Date.parse(day)) ? day : null;
}
