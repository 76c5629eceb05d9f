import {PUBLIC, type Api} from '../http/api';
import type {Services} from '../services';

export async function bidRoutes(api: Api, _services: Services): Promise<void> {
  api.get('/health', {config: PUBLIC}, async () => ({ready: true}));
}
