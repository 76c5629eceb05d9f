import {Type, type Static} from '@sinclair/typebox';
import {Job} from './bids';
import {Facts} from './facts';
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
  'unsupported',
  'failed',
] as const;

export const BidDocument = Type.Object({
  id: Type.String(),
  name: Type.String(),
  state: OneOf(DOCUMENT_STATES),
  pageCount: Nullable(Type.Integer()),
  viewerPath: Nullable(
    Type.String({description: 'The viewer page on this server, when it can show the file'}),
  ),
  sourceUrl: Nullable(Type.String({description: 'For "Open in browser"'})),
});
export type BidDocument = Static<typeof BidDocument>;

export const BidDetail = Type.Object({
  ...Job.properties,
  facts: Facts,
  documents: Type.Array(BidDocument, {description: "The notice's own text comes first"}),
});
export type BidDetail = Static<typeof BidDetail>;
