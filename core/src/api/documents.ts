import {Type, type Static} from '@sinclair/typebox';
import {Job} from './bids';
import {Facts, Terms} from './facts';
import {Nullable, OneOf} from './schema';

export const DOCUMENT_STATES = [
  'unread',
  'reading',
  'ready',
  'scanned',
  'garbled',
  'locked',
  'oversized',
  'missing',
  'elsewhere',
  'unsupported',
  'failed',
] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

/** Linked by SAM.gov, inside another file, or added by a contractor. */
export const DOCUMENT_ORIGINS = ['sam', 'inside', 'contractor'] as const;
export type DocumentOrigin = (typeof DOCUMENT_ORIGINS)[number];

export const BidDocument = Type.Object({
  id: Type.String(),
  name: Type.String(),
  state: OneOf(DOCUMENT_STATES),
  pageCount: Nullable(Type.Integer()),
  skippedPages: Type.Optional(
    Type.Integer({description: 'Pages of a ready document that are blank, scanned or garbled'}),
  ),
  viewerPath: Nullable(
    Type.String({description: 'The viewer page on this server, when it can show the file'}),
  ),
  sourceUrl: Nullable(Type.String({description: 'For "Open in browser"'})),
  origin: Type.Optional(OneOf(DOCUMENT_ORIGINS)),
  parentId: Type.Optional(
    Nullable(
      Type.String({description: 'The ZIP that it is in, which comes before it in the list'}),
    ),
  ),
  own: Type.Optional(
    Type.Boolean({
      description: 'The caller added it, or the ZIP that it is in. Nobody else sees it.',
    }),
  ),
});
export type BidDocument = Static<typeof BidDocument>;

export const BidDetail = Type.Object({
  ...Job.properties,
  facts: Facts,
  ...Terms.properties,
  documents: Type.Array(BidDocument, {description: "The notice's own text comes first"}),
});
export type BidDetail = Static<typeof BidDetail>;

/** The forms in which the viewer page can show a document. */
export const ViewedDocument = Type.Object({
  name: Type.String(),
  isPdf: Type.Boolean(),
  hasText: Type.Boolean(),
});
export type ViewedDocument = Static<typeof ViewedDocument>;

export const DocumentText = Type.Object({
  pages: Type.Array(Type.String()),
  sheets: Type.Optional(
    Type.Array(Type.String(), {
      description:
        "A workbook's sheet names. Each line of a page is then a row, with tabs between cells.",
    }),
  ),
});
export type DocumentText = Static<typeof DocumentText>;
