import type {Api} from '../http/api';
import type {Services} from '../services';
import {checklistRoutes} from './checklist-routes';
import {savedRoutes} from './saved-routes';
import {scoringRoutes} from './scoring-routes';

/** What a contractor keeps about a job. Every write is safe to send twice. */
export async function scorecardRoutes(api: Api, services: Services): Promise<void> {
  scoringRoutes(api, services);
  savedRoutes(api, services);
  checklistRoutes(api, services);
}
