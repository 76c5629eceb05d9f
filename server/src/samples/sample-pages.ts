import {describeSetAside} from '@bidfinder/core/bids/set-asides';
import {THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import type {SampleJob} from './sample-jobs';
import {sampleDetermination} from './sample-wages';
import {
  amendmentText,
  CONTACT_EMAIL,
  dueInWords,
  performanceSentence,
  questionsSentence,
  valueSentence,
  visitSentences,
  workSentence,
} from './sample-wording';

type Section = [heading: string, ...paragraphs: string[]];
export type SamplePage = Section[];

const offerForm = (job: SampleJob): string =>
  job.service || job.type === 'Combined Synopsis/Solicitation' ? 'SF 1449' : 'SF 1442';

function cover(job: SampleJob, kind: string): Section {
  const {city, state, zip} = job.site;
  return [
    `${kind} ${job.number}`,
    `Project: ${job.title}`,
    `Issued by: ${job.agency.subTier}`,
    city && `Place of performance: ${city}, ${state} ${zip}`,
  ];
}

function bonding({service, value}: SampleJob): Section {
  const [low, high] = value ?? [null, THRESHOLDS_USD.paymentProtection];
  if (service || high <= THRESHOLDS_USD.paymentProtection) {
    return [
      'Bonds',
      'Performance and payment bonds are not required. A bid guarantee is not required.',
    ];
  }
  if (high <= THRESHOLDS_USD.bonds) {
    return [
      'Payment protection',
      'If the price is above $35,000, the contractor shall provide payment protection, such as an irrevocable letter of credit, for the full contract price before starting work. A bid guarantee is not required.',
    ];
  }
  const when = (low ?? 0) > THRESHOLDS_USD.bonds ? '' : ' if the price exceeds $150,000';
  return [
    'Bonds',
    `Performance and payment bonds, each for 100 percent of the contract price, are required${when}. They are due within 10 days after award.`,
    `A bid guarantee of 20 percent of the offered price is required with the offer${when}. The surety must be listed in Treasury Circular 570.`,
  ];
}

function wageSentence({service}: SampleJob): string {
  return service
    ? 'The Service Contract Labor Standards apply to this contract.'
    : 'The Construction Wage Rate Requirements (Davis-Bacon Act) apply to this project. Certified payrolls are due each week.';
}

function damages({service, value}: SampleJob): Section {
  return [
    'Late completion',
    service || !value
      ? 'Tell the Contracting Officer in writing as soon as a delay is foreseen.'
      : `If the work is late, the contractor shall pay liquidated damages of $${value[1] > 250_000 ? 640 : 285} for each calendar day of delay.`,
  ];
}

export function solicitationPages(job: SampleJob): SamplePage[] {
  const setAside = describeSetAside(job.setAside ?? null);
  return [
    [
      cover(job, 'Solicitation'),
      [
        'Offers due',
        `Offers must be received by ${dueInWords(job)}. Late offers are not considered.`,
      ],
      [
        'Who may offer',
        setAside
          ? `Set-aside: ${setAside.label}.`
          : 'This competition is open to firms of any size.',
        `The NAICS code is ${job.naics}. The offeror's SAM.gov registration must be active when the offer is made and at award.`,
      ],
      ['Contact', `Contracting Officer, ${CONTACT_EMAIL}`],
    ],
    [
      ['The work', workSentence(job), 'The attached scope of work gives the details.'],
      [
        'Price schedule',
        'Give one firm fixed price for each line, including overhead, profit and taxes.',
        ...job.work.map((task, index) => `Line 000${index + 1}: ${task}.   $ ______________`),
      ],
    ],
    [
      ['Size and schedule', valueSentence(job), performanceSentence(job)],
      bonding(job),
      damages(job),
      ['Wages', wageSentence(job)],
      [
        'Insurance and payment',
        "Before starting, show proof of workers' compensation, automobile and general liability insurance. Invoices may be sent monthly for work that has been accepted.",
      ],
    ],
    [
      ['Seeing the site', visitSentences(job)],
      [
        'Asking about the work',
        questionsSentence(job),
        'Only written answers bind the Government.',
      ],
      [
        'How to submit',
        job.portal
          ? 'Offers shall be submitted through the PIEE Solicitation Module.'
          : `Offers shall be submitted by email to ${CONTACT_EMAIL}.`,
        `Return the completed and signed ${offerForm(job)} with the price schedule, and acknowledge every amendment.`,
        'List three similar jobs finished in the last five years, each with a reference. Commercial jobs count.',
      ],
      [
        'Basis of award',
        'Award goes to the lowest priced offer that is technically acceptable and comes from a responsible firm. Prices must hold for 60 days.',
      ],
    ],
  ];
}

export function scopePages(job: SampleJob): SamplePage[] {
  return [
    [
      cover(job, 'Scope of work'),
      ['1. Tasks', 'The contractor shall:', ...job.work.map((task, i) => `1.${i + 1} ${task}.`)],
      [
        '2. Quantities',
        'Quantities are approximate. The contractor shall check all measurements before ordering materials.',
      ],
      [
        '3. Submittals',
        'Provide a schedule, a safety plan and product data for approval before work begins.',
      ],
    ],
    [
      [
        '4. Working hours and access',
        'Unless a task says otherwise, work is done Monday to Friday, 7:00 AM to 4:30 PM, except on federal holidays. Each worker needs a REAL ID or a passport to enter. The site stays in use throughout.',
      ],
      [
        '5. Safety and clean-up',
        'Follow OSHA rules and keep a superintendent on site. Remove debris daily. Stop and tell the Contracting Officer if material that may hold asbestos is found.',
      ],
      [
        '6. Utilities',
        'The Government provides water and power from existing outlets at no charge.',
      ],
      [
        '7. Warranty',
        'The contractor warrants materials and workmanship for one year from final acceptance.',
      ],
    ],
  ];
}

export function wagePages(job: SampleJob): SamplePage[] {
  return [
    [
      cover(job, 'Wage sheet'),
      ['Which rules apply', wageSentence(job)],
      [
        'Invented rates',
        'The rates on the next page are made up, so price no real job from them. Real determinations are published on SAM.gov.',
      ],
    ],
    [['Sample wage determination', ...sampleDetermination(job)]],
  ];
}

export function amendmentPages(job: SampleJob): SamplePage[] {
  return [
    [
      cover(job, 'Amendment of solicitation'),
      ['What changes', amendmentText(job)],
      job.amendment?.cancels
        ? ['Offers', 'No offers will be accepted.']
        : [
            'Answers',
            'May materials be stored on site? Yes, in an area that the Government will mark.',
            'Acknowledge this amendment by returning a signed SF 30 with the offer.',
          ],
    ],
  ];
}
