import type {RegistrationSteps, RegistrationStep} from '@bidfinder/core/api/registration';
import {
  progressOf,
  STEP_TITLES,
  type RegistrationProgress,
  type StepStatus,
} from '@bidfinder/core/profile/registration';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

export type Step = Omit<RegistrationStep, 'updatedAt'> & {
  title: string;
  /** False while the status is only a stand-in for one that has not been fetched. */
  known: boolean;
};

type Registration = {
  steps: Step[];
  progress: RegistrationProgress;
  loaded: boolean;
  query: UseQueryResult<unknown>;
};

// A status and a note are separate records, so that ticking a step cannot undo another device's note.
const fields = defineCollection<string>('registration', async () => {
  const {steps} = await request<RegistrationSteps>({url: '/registration'});
  return Object.fromEntries(
    steps.flatMap(({stepNo, status, notes}) => [
      [`${stepNo}.status`, status],
      [`${stepNo}.notes`, notes],
    ]),
  );
});

/** All seven steps, in order. */
export function useRegistration(): Registration {
  const {records, loaded, query} = fields.useRecords();
  const standing = useMemo(() => {
    const steps = STEP_TITLES.map((title, index) => ({
      stepNo: index + 1,
      title,
      status: (records[`${index + 1}.status`] ?? 'not_started') as StepStatus,
      known: loaded || `${index + 1}.status` in records,
      notes: records[`${index + 1}.notes`] ?? '',
    }));
    const progress = progressOf(steps);
    return {steps, progress: loaded ? progress : {...progress, label: `?/${steps.length}`}};
  }, [records, loaded]);
  return {...standing, loaded, query};
}

export function saveStatus({stepNo, status: base}: Step, status: StepStatus): Promise<void> {
  return fields.edit(`${stepNo}.status`, status, base, {
    method: 'put',
    url: `/registration/${stepNo}`,
    data: {status},
  });
}

export function saveNotes(stepNo: number, notes: string, base: string): Promise<void> {
  return fields.edit(`${stepNo}.notes`, notes, base, {
    method: 'put',
    url: `/registration/${stepNo}/notes`,
    data: {notes},
  });
}
