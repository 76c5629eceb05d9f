import type {RegistrationStep, StepChange} from '@bidfinder/core/api/registration';
import {progressOf, type RegistrationProgress} from '@bidfinder/core/registration';
import {request} from '../http/request';
import {serverNow} from '../http/serverClock';
import {defineCollection} from '../outbox/collection';
import type {Records} from '../outbox/records';

const steps = defineCollection<RegistrationStep>('registration', async () => {
  const reply = await request<{steps: RegistrationStep[]}>({url: '/registration'});
  return Object.fromEntries(reply.steps.map(step => [step.stepNo, step]));
});

/** A step that is absent is not started. */
export function useRegistration(): {
  steps: Records<RegistrationStep>;
  progress: RegistrationProgress;
} {
  const {records} = steps.useRecords();
  return {steps: records, progress: progressOf(Object.values(records))};
}

export function saveStep(stepNo: number, change: Required<StepChange>): Promise<void> {
  const step = {stepNo, ...change, updatedAt: new Date(serverNow()).toISOString()};
  return steps.write(String(stepNo), step, {
    method: 'put',
    url: `/registration/${stepNo}`,
    data: change,
  });
}
