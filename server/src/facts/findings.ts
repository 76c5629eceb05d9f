import {Facts, type FactName, type Terms} from '@bidfinder/core/api/facts';

/** All that is read from one text, or from a whole job. It is stored as it is. */
export type Findings = Facts & Terms;

export const FACT_NAMES = Object.keys(Facts.properties) as FactName[];

export const NOTHING_FOUND: Findings = {
  ...(Object.fromEntries(FACT_NAMES.map(name => [name, null])) as Facts),
  toSend: [],
  namedAmendments: [],
  work: null,
  deadlineNote: null,
};

/** Findings as the API gives them. */
export function findingFields(findings: Findings): Terms & {facts: Facts} {
  const {toSend, namedAmendments, work, deadlineNote} = findings;
  const facts = Object.fromEntries(FACT_NAMES.map(name => [name, findings[name]])) as Facts;
  return {facts, toSend, namedAmendments, work, deadlineNote};
}
