export const FACTORS = ['geography', 'crew', 'bonding', 'timeline'] as const;

export type Factor = (typeof FACTORS)[number];
export type Answers = Record<Factor, boolean>;
export type Verdict = {result: 'go' | 'no_go'; failed: Factor[]};

export const FACTOR_LABELS: Record<Factor, string> = {
  geography: 'Geography',
  crew: 'Crew',
  bonding: 'Bonding',
  timeline: 'Timeline',
};

export const RESULT_LABELS: Record<Verdict['result'], string> = {go: 'Go', no_go: 'No-go'};

export function judge(answers: Answers): Verdict {
  const failed = FACTORS.filter(factor => !answers[factor]);
  return {result: failed.length === 0 ? 'go' : 'no_go', failed};
}

export const QUESTIONS: Record<Factor, string> = {
  geography: 'Can your crew get to this job?',
  crew: 'Is your crew the right size for it?',
  bonding: 'Can you meet the bonding requirements?',
  timeline: 'Can you meet the timeline?',
};

/** The way forward from each No, and the question that takes it to the Coach. */
export const REMEDIES: Record<Factor, {advice: string; question: string}> = {
  geography: {
    advice: 'Price in travel and lodging, or team up with a firm near the site.',
    question: 'Can I team up with or subcontract to a firm near this job?',
  },
  crew: {
    advice: 'You can subcontract part of the work, or offer your crew to the firm that wins.',
    question: 'How much of this job can I subcontract?',
  },
  bonding: {
    advice: 'The SBA backs bonds for small firms that sureties turn down.',
    question: 'How does the SBA surety bond guarantee work?',
  },
  timeline: {
    advice:
      'Ask the contracting officer in writing for more time. An APEX Accelerator can help you get ready, usually free.',
    question: 'What can I do if I cannot make the deadline?',
  },
};
