import {readSampleData, withAgencyAndSite, type SampleJob} from './sample-jobs';

type AwardEntry = [
  title: string,
  naics: string,
  site: string,
  agency: string,
  daysAgo: number,
  usd: number,
];

/** Past jobs of which only the award notice is left. */
export function sampleAwards(today: string): SampleJob[] {
  const entries = readSampleData<AwardEntry[]>('awards').map(
    ([title, naics, site, agency, daysAgo, usd], at) => ({
      ...{title, naics, site, agency},
      number: `SAMPLE-${101 + at}`,
      type: 'Award Notice',
      postedDaysAgo: daysAgo,
      dueInDays: -daysAgo,
      performanceDays: 90,
      work: [title.toLowerCase()],
      awardUsd: usd,
    }),
  );
  return withAgencyAndSite(entries, today);
}
