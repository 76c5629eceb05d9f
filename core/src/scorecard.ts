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
