import {Type, type Static, type TSchema} from '@sinclair/typebox';

/** A type list, not a union: replies serialise several times faster with it. */
export const Nullable = <T extends TSchema>(schema: T) =>
  Type.Unsafe<Static<T> | null>({
    ...JSON.parse(JSON.stringify(schema)),
    type: [schema.type, 'null'],
    ...(schema.enum && {enum: [...schema.enum, null]}),
  });

export const OneOf = <const T extends readonly string[]>(values: T) =>
  Type.Unsafe<T[number]>({type: 'string', enum: values});

export const Uuid = Type.String({pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'});
export const NoticeId = Type.String({minLength: 1, maxLength: 64});
export const Timestamp = Type.String({description: 'ISO 8601, UTC'});
export const Day = Type.String({description: 'YYYY-MM-DD'});
export const NoContent = Type.Null({description: 'Done'});

export const ErrorReply = Type.Object({code: Type.String(), message: Type.String()});
