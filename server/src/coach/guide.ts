import type {GuideEntry} from '@bidfinder/core/api/coach';

export const BONDS: GuideEntry = {
  id: 'bonds-when',
  title: 'When a job needs bonds',
  text: 'Construction over **$150,000** needs a performance bond and a payment bond, each for 100% of the price.',
  citation: 'FAR 28.102-1',
  checkedOn: '2027-01-06',
};

export const findEntry = (id: string): GuideEntry | undefined =>
  id === BONDS.id ? BONDS : undefined;
