import {createHmac, timingSafeEqual} from 'node:crypto';
import {Uuid} from '@bidfinder/core/api/schema';
import {Type} from '@sinclair/typebox';
import {eq} from 'drizzle-orm';
import type {FastifyReply} from 'fastify';
import mustache from 'mustache';
import {sharedSecret} from '../database/secrets';
import {PUBLIC, type Api} from '../http/api';
import {notFound} from '../http/errors';
import type {Needs} from '../needs';
import {profiles} from '../profiles/tables';
import {readMailTemplate} from './digest-mail';

const PATH = '/unsubscribe/:id/:signature';

const params = Type.Object({id: Uuid, signature: Type.String({pattern: '^[0-9a-f]{32}$'})});

/** Serves the link that ends a profile's mail, and gives the maker of its path. It can do nothing else, and never expires. */
export async function serveUnsubscribe(
  api: Api,
  {db}: Needs<'db'>,
): Promise<(profileId: string) => string> {
  const secret = await sharedSecret(db, 'unsubscribe');
  const page = await readMailTemplate('unsubscribe.html');
  const sign = (profileId: string): string =>
    createHmac('sha256', secret).update(profileId).digest('hex').slice(0, 32);
  const show = (reply: FastifyReply, isDone: boolean) =>
    reply.type('text/html; charset=utf-8').send(mustache.render(page, {isDone}));

  await api.register(async instance => {
    const scope = instance as Api;
    // RFC 8058 sends a form in either encoding, and its one field says nothing that the address does not.
    scope.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, _body, done) => done(null));
    scope.addHook('preHandler', async request => {
      const {id, signature} = request.params as typeof params.static;
      if (!timingSafeEqual(Buffer.from(signature), Buffer.from(sign(id)))) {
        throw notFound('link');
      }
    });

    // Mail scanners follow links, so this only asks.
    scope.get(
      PATH,
      {config: PUBLIC, schema: {summary: 'A web page that offers to stop the digest', params}},
      (_request, reply) => show(reply, false),
    );

    scope.post(
      PATH,
      {config: PUBLIC, schema: {summary: 'Stop the digest, as RFC 8058 has it', params}},
      async (request, reply) => {
        await db
          .update(profiles)
          .set({emailUpdates: false})
          .where(eq(profiles.id, request.params.id));
        return show(reply, true);
      },
    );
  });

  return profileId => `/unsubscribe/${profileId}/${sign(profileId)}`;
}
