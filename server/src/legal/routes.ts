import {readFile} from 'node:fs/promises';
import {
  FREE_BOOKINGS_PER_MONTH,
  FREE_QUESTIONS_PER_DAY,
  MAX_PROFILES_PER_PURCHASE,
} from '@bidfinder/core/billing/products';
import {CANCEL_NOTICE_HOURS, SLOT_MINUTES} from '@bidfinder/core/scheduling/scheduling';
import {UPDATES_KEPT_DAYS} from '@bidfinder/core/updates/updates';
import mustache from 'mustache';
import type {Stores} from '../billing/stores';
import type {Model} from '../coach/model/client';
import {PUBLIC, type Api} from '../http/api';
import type {Needs} from '../needs';
import {shippedFile} from '../runtime/paths';
import {readOperator} from './operator';

const PAGES = [
  {path: 'terms', title: 'Terms of use'},
  {path: 'privacy', title: 'Privacy policy'},
  {path: 'delete-data', title: 'Delete your data'},
];

const readTemplate = (name: string): Promise<string> =>
  readFile(shippedFile(`data/legal/${name}.html`), 'utf8');

/** The pages that the stores ask for. Their figures and names come from the rules and settings in force. */
export async function legalRoutes(
  api: Api,
  services: Needs<'settings' | 'log'> & {stores: Stores; model: Model | null},
): Promise<void> {
  const facts = {
    pages: PAGES,
    operator: readOperator(services),
    aiProvider: services.model?.provider,
    freeQuestions: FREE_QUESTIONS_PER_DAY,
    freeBookings: FREE_BOOKINGS_PER_MONTH,
    profilesPerPurchase: MAX_PROFILES_PER_PURCHASE,
    cancelHours: CANCEL_NOTICE_HOURS,
    callMinutes: SLOT_MINUTES,
    updateDays: UPDATES_KEPT_DAYS,
  };

  for (const {path, title} of PAGES) {
    api.get(
      `/${path}`,
      {config: PUBLIC, schema: {summary: `${title}, as a web page`}},
      async (_request, reply) => {
        const [layout, content] = await Promise.all([readTemplate('layout'), readTemplate(path)]);
        const page = mustache.render(layout, {...facts, title}, {content});
        return reply.type('text/html; charset=utf-8').send(page);
      },
    );
  }
}
