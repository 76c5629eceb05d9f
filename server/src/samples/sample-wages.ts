import {dayInWords} from '@bidfinder/core/units/time';
import {readSampleData, type SampleJob} from './sample-jobs';
import {dayFromToday} from './sample-wording';

type Rates = {construction: [string, string, string][]; service: [string, string][]};

const DAYS_SINCE_PUBLISHED = 30;
const LEADER_WIDTH = 52;

/** An invented determination, line by line, laid out as the Department of Labor's are. */
export function sampleDetermination(job: SampleJob): string[] {
  const {construction, service} = readSampleData<Rates>('wages');
  const date = dayInWords(dayFromToday(job, -DAYS_SINCE_PUBLISHED), 'MM/DD/YYYY');
  const area = 'Sample County (invented rates)';
  return job.service
    ? [
        'Wage Determination No.: 2015-0000',
        `Date Of Last Revision: ${date}`,
        `Area: ${area}`,
        'OCCUPATION CODE - TITLE',
        ...service.map(([title, rate]) => `${title}  ${rate}`),
        'HEALTH & WELFARE: $5.00 per hour',
      ]
    : [
        `General Decision Number: XX${date.slice(-4)}0000 ${date}`,
        'Construction Type: Building',
        `County: ${area}`,
        `SUXX0000-001 ${date}`,
        'Rates  Fringes',
        ...construction.map(
          ([name, base, fringe]) => `${name.padEnd(LEADER_WIDTH, '.')}$ ${base}  ${fringe}`,
        ),
        'WELDERS - Receive rate prescribed for craft performing operation to which welding is incidental.',
      ];
}
