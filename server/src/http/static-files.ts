import fastifyStatic from '@fastify/static';
import {PUBLIC, type Api} from './api';

/** Serves a built folder publicly. Files under its `assets/` have hashed names, so they never expire. */
export async function serveFolder(api: Api, prefix: string, root: string): Promise<void> {
  await api.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = {...route.config, ...PUBLIC};
    });
    scope.addHook('onSend', async (request, reply) => {
      const hashed = reply.statusCode < 400 && request.url.startsWith(`${prefix}assets/`);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await scope.register(fastifyStatic, {
      root,
      prefix,
      preCompressed: true,
      decorateReply: false,
      suppressWarning: true,
    });
  });
}
