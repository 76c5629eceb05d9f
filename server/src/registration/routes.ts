import {
  RegistrationSteps,
  SavedStep,
  StepChange,
  StepNo,
  StepNotes,
} from '@bidfinder/core/api/registration';
import {Type} from '@sinclair/typebox';
import type {Api} from '../http/api';
import type {Needs} from '../needs';
import {editStep, findSteps} from './steps';

const StepAddress = Type.Object({stepNo: StepNo});

export async function registrationRoutes(
  api: Api,
  {db, clock}: Needs<'db' | 'clock'>,
): Promise<void> {
  api.get(
    '/registration',
    {
      schema: {
        summary: 'The steps that have a status or notes',
        response: {200: RegistrationSteps},
      },
    },
    async ({account}) => ({steps: await findSteps(db, account.id)}),
  );

  api.put(
    '/registration/:stepNo',
    {
      schema: {
        summary: "Set a step's status and notes",
        params: StepAddress,
        body: StepChange,
        response: {200: SavedStep},
      },
    },
    ({account, params, body: {status, base, notes}}) => {
      const edit = {
        status: {mine: status, base},
        notes: notes === undefined ? undefined : {mine: notes},
      };
      return editStep(db, {profileId: account.id, ...params}, edit, clock.now());
    },
  );

  api.put(
    '/registration/:stepNo/notes',
    {
      schema: {
        summary: "Set a step's notes and leave its status alone",
        params: StepAddress,
        body: StepNotes,
        response: {200: SavedStep},
      },
    },
    ({account, params, body: {notes, base}}) =>
      editStep(db, {profileId: account.id, ...params}, {notes: {mine: notes, base}}, clock.now()),
  );
}
