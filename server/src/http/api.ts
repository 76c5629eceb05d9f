import type {IncomingMessage, Server, ServerResponse} from 'node:http';
import type {TypeBoxTypeProvider} from '@fastify/type-provider-typebox';
import type {FastifyBaseLogger, FastifyInstance} from 'fastify';

/** Fastify, with each route's types taken from its schema. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, a route needs a token. */
    access?: 'public' | 'adviser';
    /** The body is a file, which may take minutes to send. */
    hasSlowBody?: true;
  }
}

export const PUBLIC = {access: 'public'} as const;
export const ADVISERS = {access: 'adviser'} as const;
