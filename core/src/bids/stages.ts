export const STAGES = ['open', 'upcoming', 'research'] as const;

export type Stage = (typeof STAGES)[number];

/** Only an open notice takes offers, so the others never say that one is due. */
export const STAGE_WORDS: Record<Stage, {label: string; dateLabel: string; meaning: string}> = {
  open: {label: 'Bid now', dateLabel: 'Offers due', meaning: 'The agency is taking offers.'},
  upcoming: {
    label: 'Coming soon',
    dateLabel: 'Response date',
    meaning: 'This is advance notice, and no offers are taken yet. Watch for the solicitation.',
  },
  research: {
    label: 'Market research',
    dateLabel: 'Replies due',
    meaning: 'The agency is asking who could do this work. Send your capabilities, not a price.',
  },
};
