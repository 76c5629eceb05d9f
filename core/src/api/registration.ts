import {Type, type Static} from '@sinclair/typebox';
import {
  MAX_JOINED_NOTES_LENGTH,
  MAX_NOTES_LENGTH,
  STEP_COUNT,
  STEP_STATUSES,
} from '../profile/registration';
import {OneOf, Timestamp} from './schema';

export const StepNo = Type.Integer({minimum: 1, maximum: STEP_COUNT});

export const StepNotes = Type.Object({
  notes: Type.String({maxLength: MAX_NOTES_LENGTH}),
  base: Type.Optional(
    Type.String({
      maxLength: MAX_JOINED_NOTES_LENGTH,
      description: 'The notes that this edit began from',
    }),
  ),
});

export const StepChange = Type.Object({
  status: OneOf(STEP_STATUSES),
  /** The status that this edit began from. */
  base: Type.Optional(OneOf(STEP_STATUSES)),
  notes: Type.Optional(StepNotes.properties.notes),
});
export type StepChange = Static<typeof StepChange>;

export const RegistrationStep = Type.Object({
  stepNo: StepNo,
  status: OneOf(STEP_STATUSES),
  notes: Type.String(),
  updatedAt: Timestamp,
});
export type RegistrationStep = Static<typeof RegistrationStep>;

export const SavedStep = Type.Object({
  ...RegistrationStep.properties,
  clash: Type.Boolean({description: "Another device's notes were joined with these"}),
});
export type SavedStep = Static<typeof SavedStep>;

export const RegistrationSteps = Type.Object({steps: Type.Array(RegistrationStep)});
export type RegistrationSteps = Static<typeof RegistrationSteps>;
