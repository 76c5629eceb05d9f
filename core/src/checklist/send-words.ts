import type {SendItem} from '../api/facts';
import type {KnownBid} from '../bids/known-bid';

export const SEND_WORDS: Record<SendItem, {name: string; advice: string}> = {
  price: {name: 'price', advice: 'Price every line, and add no conditions of your own.'},
  technical: {
    name: 'technical proposal',
    advice: 'Say how you will do the work, point by point as it asks.',
  },
  past_performance: {
    name: 'past performance',
    advice: 'Similar jobs, with customers who will vouch for you. Ask them early.',
  },
  schedule: {name: 'work schedule', advice: 'Show that you can finish in the time allowed.'},
  bid_guarantee: {name: 'bid guarantee', advice: 'Usually a bid bond from your surety agent.'},
  subcontracting_limit: {
    name: 'subcontracting limits statement',
    advice: 'It says how much of the work your own firm will do.',
  },
  safety_record: {
    name: 'safety record',
    advice: 'Your insurer can give you your experience modification rate (EMR).',
  },
  licence: {name: 'licenses', advice: 'Copies of those that it names.'},
  key_personnel: {
    name: 'key people',
    advice: 'Who will run the job, and what they have done before.',
  },
  bonding_letter: {
    name: 'letter from your surety',
    advice: 'It states how much they will bond you for.',
  },
  insurance: {name: 'proof of insurance', advice: 'Ask your agent for a certificate.'},
  representations: {
    name: 'representations and certifications',
    advice: 'Fill in any that your SAM record does not cover.',
  },
  product_data: {name: 'product data', advice: "The maker's sheets for what you will install."},
  capability_statement: {
    name: 'capability statement',
    advice: 'A page or two on your firm, its size and its similar jobs.',
  },
};

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What this job's own text asks for, in a line. Null when no list was found. */
export function describeToSend({toSend = [], facts}: KnownBid): string | null {
  const names = [...toSend.map(({item}) => SEND_WORDS[item].name), ...(facts?.forms?.names ?? [])];
  return names.length > 0 ? `Asks for: ${[...new Set(names)].join(', ')}` : null;
}
