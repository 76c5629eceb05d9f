import {Type, type Static, type TProperties} from '@sinclair/typebox';
import {Day, Nullable, OneOf} from './schema';

export const FactSource = Type.Object({
  documentId: Type.String({description: '"notice" for the text of the notice itself'}),
  name: Type.String(),
  page: Nullable(Type.Integer({description: 'From 1; null where the text has no pages'})),
});
export type FactSource = Static<typeof FactSource>;

const Fact = <T extends TProperties>(fields: T) =>
  Nullable(Type.Object({...fields, quote: Type.String(), source: FactSource}));

const Hour = Nullable(Type.String({description: 'As written, with any zone: "10:00 AM MST"'}));

const AboveUsd = Type.Optional(
  Type.Number({description: 'Present when it is required only above this price'}),
);

/** A null fact was not found, which is not the same as "none". */
export const Facts = Type.Object({
  value: Fact({lowUsd: Nullable(Type.Number()), highUsd: Nullable(Type.Number())}),
  siteVisit: Fact({
    date: Nullable(Day),
    time: Hour,
    mandatory: Nullable(Type.Boolean({description: 'null when the text does not say'})),
    offered: Type.Boolean({description: 'false when the text says that there is none'}),
    attendance: Type.Optional(
      Type.Object(
        {quote: Type.String(), source: FactSource},
        {description: 'The words behind `mandatory`, when they stand apart from `quote`'},
      ),
    ),
  }),
  questionsDue: Fact({date: Nullable(Day), time: Hour}),
  performance: Fact({days: Nullable(Type.Integer())}),
  bonds: Fact({required: Type.Boolean(), aboveUsd: AboveUsd}),
  bidGuarantee: Fact({
    required: Type.Boolean(),
    percent: Nullable(Type.Number()),
    aboveUsd: AboveUsd,
  }),
  wages: Fact({law: OneOf(['construction', 'service'])}),
  liquidatedDamages: Fact({perDayUsd: Nullable(Type.Number())}),
  forms: Fact({names: Type.Array(Type.String({description: 'Such as "SF 1442"'}))}),
  submission: Fact({
    method: OneOf(['email', 'portal', 'paper']),
    to: Nullable(Type.String({description: "An email address or a portal's name"})),
  }),
});
export type Facts = Static<typeof Facts>;
export type FactName = keyof Facts;
