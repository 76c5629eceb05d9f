export const STEP_STATUSES = ['not_started', 'in_progress', 'done'] as const;

export type StepStatus = (typeof STEP_STATUSES)[number];

export const STEP_TITLES = [
  'Gather business details',
  'Get a Unique Entity ID',
  'Create a login account',
  'Enter core data',
  'Enter assertions and industry codes',
  'Complete representations and certifications',
  'Submit and track activation',
] as const;

export const STEP_COUNT = STEP_TITLES.length;
export const MAX_NOTES_LENGTH = 500;
/** Two devices' notes are joined whole, and must be shortened to edit them. */
export const MAX_JOINED_NOTES_LENGTH = 20_000;

export function furtherStatus(a: StepStatus, b: StepStatus): StepStatus {
  return STEP_STATUSES.indexOf(a) > STEP_STATUSES.indexOf(b) ? a : b;
}

export type RegistrationProgress = {
  done: number;
  /** The first step that is not done; null once all are. */
  nextStepNo: number | null;
  /** "3/7" */
  label: string;
};

export function progressOf(
  steps: readonly {stepNo: number; status: StepStatus}[],
): RegistrationProgress {
  const done = new Set(steps.filter(step => step.status === 'done').map(step => step.stepNo));
  const next = STEP_TITLES.findIndex((_title, index) => !done.has(index + 1));
  return {
    done: done.size,
    nextStepNo: next < 0 ? null : next + 1,
    label: `${done.size}/${STEP_COUNT}`,
  };
}
