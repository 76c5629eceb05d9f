import type {Api} from '../http/api';
import type {Services} from '../services';

export async function schedulingRoutes(_api: Api, _services: Services): Promise<void> {}
