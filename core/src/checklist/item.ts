import type {DraftKind} from '../bids/mail-drafts';
import type {Quoted} from '../documents/fact-words';

/** Every group but `general` holds only what this job's own text or notice says. */
export const CHECKLIST_GROUPS = ['first', 'offer', 'delivery', 'general'] as const;
export type ChecklistGroup = (typeof CHECKLIST_GROUPS)[number];

export type ChecklistItem = {
  /** Ticks are kept by it, so it never changes, and a step that must be done again gets a new one. */
  id: string;
  group: ChecklistGroup;
  label: string;
  detail: string;
  fact?: Quoted | null;
  /** Another passage that bears on the step. */
  also?: {label: string; fact: Quoted};
  draft?: DraftKind;
};
