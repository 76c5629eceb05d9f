import {ErrorReply} from '@bidfinder/core/api/schema';
import swagger from '@fastify/swagger';
import {PUBLIC, type Api} from './api';

export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Federal Bid Finder', version: '1'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: {
        ...schema,
        security: route.config?.access === 'public' ? [] : [{token: []}],
        response: {...(schema?.response as object), default: ErrorReply},
      },
    }),
  });
  api.get('/openapi.json', {config: PUBLIC, schema: {hide: true}}, async () => api.swagger());
}
