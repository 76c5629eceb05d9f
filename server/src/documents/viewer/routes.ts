import {Readable} from 'node:stream';
import {DocumentText, ViewedDocument} from '@bidfinder/core/api/documents';
import fastifyStatic from '@fastify/static';
import {Type} from '@sinclair/typebox';
import contentDisposition from 'content-disposition';
import {and, eq, isNotNull} from 'drizzle-orm';
import type {FastifyReply} from 'fastify';
import pLimit from 'p-limit';
import type {Db} from '../../database/database';
import {PUBLIC, type Api} from '../../http/api';
import {HttpError, notFound} from '../../http/errors';
import {serveFolder} from '../../http/static-files';
import type {Needs} from '../../needs';
import {shippedFile} from '../../runtime/paths';
import {textOfPage, type PageContent} from '../../text/pages';
import {readParts} from '../added/parts';
import {storedPage, storedPages} from '../page-store';
import type {DocumentTools} from '../queue/file-reader';
import {documents} from '../tables';
import type {ViewerLinks} from './links';

export const DocumentId = Type.String({pattern: '^[0-9a-f]{32}$'});
const ONE_DOCUMENT = {
  params: Type.Object({documentId: DocumentId}),
  querystring: Type.Object({
    key: Type.Optional(
      Type.String({description: "From the document's viewerPath. A private file needs it."}),
    ),
  }),
};

type Asked = {params: {documentId: string}; query: {key?: string}};

type Row = typeof documents.$inferSelect;

const REFETCHES_AT_ONCE = 4;

const VIEWER_POLICY = [
  "default-src 'none'",
  // pdf.js decodes scanned pages with WebAssembly of its own. This does not allow eval.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "connect-src 'self'",
  "font-src 'self' data:",
  "img-src 'self' data: blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** pdf.js asks for one closed range at a time. Anything else gets the whole file. */
function sendPrivate(db: Db, {id, size}: Row, range: string, reply: FastifyReply): FastifyReply {
  const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(range) ?? [];
  const asked = {start: Number(first), end: Math.min(Number(last) + 1, size!)};
  const {start, end} = asked.start < asked.end ? asked : {start: 0, end: size!};
  if (asked.start < asked.end) {
    reply.code(206).header('content-range', `bytes ${start}-${end - 1}/${size}`);
  }
  return reply
    .headers({'accept-ranges': 'bytes', 'content-length': end - start})
    .send(Readable.from(readParts(db, id, {start, end}), {objectMode: false}));
}

/** The viewer page and what it loads. SAM.gov's files are public here as they are there. */
export async function viewerRoutes(
  api: Api,
  {db, log}: Needs<'db' | 'log'>,
  {bytes: files, cache, links}: DocumentTools & {links: ViewerLinks},
): Promise<void> {
  const stopping = new AbortController();
  const inTurn = pLimit(REFETCHES_AT_ONCE);
  const refetches = new Map<string, Promise<Uint8Array>>();

  async function requireShown({params: {documentId: id}, query}: Asked): Promise<Row> {
    const [row] = await db
      .select()
      .from(documents)
      .where(and(eq(documents.id, id), isNotNull(documents.shownAs)));
    if (!row || (row.ownerId !== null && !links.admits(id, query.key))) {
      throw notFound('document');
    }
    return row;
  }

  /** For a file that another server read, or that the cache has dropped. */
  function refetch(row: Row): Promise<Uint8Array> {
    const {id} = row;
    const bytes =
      refetches.get(id) ??
      inTurn(async () => {
        const file = await files.of(row, stopping.signal).catch((err: unknown) => {
          log.warn({err, documentId: id}, 'A document could not be fetched again');
          throw new HttpError(
            502,
            'file_unavailable',
            'SAM.gov did not send this file. Try again.',
          );
        });
        await cache.keep(id, file.bytes);
        return file.bytes;
      }).finally(() => refetches.delete(id));
    refetches.set(id, bytes);
    return bytes;
  }

  api.addHook('onRequest', async ({url}, reply) => {
    if (url.startsWith('/documents/')) {
      reply.header('cache-control', 'no-store');
    }
  });
  api.addHook('preClose', async () => stopping.abort());
  await api.register(fastifyStatic, {
    root: cache.folder,
    serve: false,
    suppressWarning: true,
    contentType: false,
    cacheControl: false,
    etag: false,
    lastModified: false,
  });

  api.get(
    '/documents/:documentId',
    {
      config: PUBLIC,
      schema: {
        summary: "A document's name, and how it can be shown",
        ...ONE_DOCUMENT,
        response: {200: ViewedDocument},
      },
    },
    async request => {
      const {name, shownAs, state} = await requireShown(request);
      return {name: name ?? '', isPdf: shownAs === 'pdf', hasText: state === 'ready'};
    },
  );

  api.get(
    '/documents/:documentId/text',
    {
      config: PUBLIC,
      schema: {
        summary: "A document's text, by page",
        ...ONE_DOCUMENT,
        response: {200: DocumentText},
      },
    },
    async request => {
      if ((await requireShown(request)).state !== 'ready') {
        throw notFound('text');
      }
      const pages = await storedPages(db, request.params.documentId);
      const sheets = pages.flatMap(({sheet}) => sheet ?? []);
      // A row may begin with empty cells, so a sheet is not trimmed.
      const rowsOf = ({lines}: PageContent): string => lines.map(({text}) => text).join('\n');
      return sheets.length > 0
        ? {sheets, pages: pages.map(rowsOf)}
        : {pages: pages.map(textOfPage)};
    },
  );

  api.get(
    '/documents/:documentId/layout',
    {
      config: PUBLIC,
      schema: {
        summary: "A page's lines with their boxes, by which the viewer marks a quote",
        ...ONE_DOCUMENT,
        querystring: Type.Object({
          ...ONE_DOCUMENT.querystring.properties,
          page: Type.Integer({minimum: 1, maximum: 1_000_000, default: 1}),
        }),
      },
    },
    async request => {
      const page = await storedPage(db, (await requireShown(request)).id, request.query.page);
      if (!page) {
        throw notFound('page');
      }
      return {lines: page.lines};
    },
  );

  api.get(
    '/documents/:documentId/file',
    {config: PUBLIC, schema: {summary: 'A PDF that has been read', ...ONE_DOCUMENT}},
    async (request, reply) => {
      const row = await requireShown(request);
      const {id, name, shownAs, ownerId} = row;
      if (shownAs !== 'pdf') {
        throw notFound('file');
      }
      const bytes = ownerId !== null || (await cache.has(id)) ? null : await refetch(row);
      reply.type('application/pdf').headers({
        'content-disposition': contentDisposition(name ?? undefined),
        'content-security-policy': "default-src 'none'; sandbox",
      });
      if (ownerId !== null) {
        return sendPrivate(db, row, request.headers.range ?? '', reply);
      }
      reply.header('cache-control', 'private, max-age=86400');
      return (await cache.has(id)) || !bytes ? reply.sendFile(id) : reply.send(bytes);
    },
  );

  await api.register(async scope => {
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('content-security-policy', VIEWER_POLICY);
    });
    await serveFolder(scope as Api, '/viewer/', shippedFile('dist/viewer'));
  });
}
