import type {Api} from '../http/api';
import type {Services} from '../services';

export async function scorecardRoutes(_api: Api, _services: Services): Promise<void> {}
