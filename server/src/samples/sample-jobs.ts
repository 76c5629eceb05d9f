import {readFileSync} from 'node:fs';
import {shippedFile} from '../runtime/paths';

type Site = {city: string; state: string; zip: string; country: string; zone: string};
type Agency = {department: string; subTier: string};

/** An entry of data/samples/jobs.json. Days count from the day on which the samples are made. */
type JobEntry = {
  number: string;
  title: string;
  agency: string;
  site: string;
  naics: string;
  psc?: string;
  /** SAM.gov's notice type; "Solicitation" when absent. */
  type?: string;
  setAside?: string;
  postedDaysAgo?: number;
  dueInDays: number;
  deadline?: 'date-only' | 'zoneless';
  questionsInDays?: number;
  visit?: {inDays: number; at: string; mandatory?: boolean};
  performanceDays: number;
  value?: [low: number | null, high: number];
  hasSizeStandard?: boolean;
  awardUsd?: number;
  work: string[];
  note?: string;
  service?: boolean;
  portal?: boolean;
  /** With neither field, the amendment only posts answers to questions. */
  amendment?: {dueInDays?: number; cancels?: boolean};
  withoutFiles?: boolean;
  extraFile?: 'scanned' | 'missing';
};

export type SampleJob = Omit<JobEntry, 'agency' | 'site'> & {
  agency: Agency;
  site: Site;
  office: string;
  /** The YYYY-MM-DD that the job's days count from. */
  today: string;
};

export const readSampleData = <T>(name: string): T =>
  JSON.parse(readFileSync(shippedFile(`data/samples/${name}.json`), 'utf8'));

export function withAgencyAndSite(entries: JobEntry[], today: string): SampleJob[] {
  const agencies = readSampleData<Record<string, Agency>>('agencies');
  const sites = readSampleData<Record<string, Site>>('sites');
  return entries.map(entry => {
    const agency = agencies[entry.agency];
    const site = sites[entry.site];
    if (!agency || !site) {
      throw new Error(`${entry.number} names an unknown agency or site`);
    }
    return {...entry, agency, site, office: entry.agency, today};
  });
}

export const sampleJobs = (today: string): SampleJob[] =>
  withAgencyAndSite(readSampleData<JobEntry[]>('jobs'), today);

export function takesOffers({type = 'Solicitation'}: SampleJob): boolean {
  return type.endsWith('Solicitation');
}
