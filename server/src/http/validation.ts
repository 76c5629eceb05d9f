import {fromWallClock} from '@bidfinder/core/units/time';
import {Ajv} from 'ajv';
import type {FastifySchemaCompiler, FastifySchemaValidationError} from 'fastify';

/** A day that the calendar has: `Date` would read 31 February as a day in March. */
const date = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && fromWallClock(text, 'UTC').isValid();

const options = {
  formats: {date},
  removeAdditional: 'all',
  useDefaults: true,
  allowUnionTypes: true,
} as const;
const exact = new Ajv(options);
const fromText = new Ajv({...options, coerceTypes: true});

/** Ajv reads "Infinity" as a number, and then checks no bound on it. */
function compileForText(schema: object): ReturnType<FastifySchemaCompiler<object>> {
  const validate = fromText.compile(schema);
  const names = Object.keys((schema as {properties?: object}).properties ?? {});
  return (values: Record<string, unknown> | null) => {
    if (!validate(values)) {
      return {error: validate.errors as FastifySchemaValidationError[]};
    }
    const endless = names.find(name => values?.[name] === Infinity || values?.[name] === -Infinity);
    return endless ? {error: new Error(`${endless} must be a finite number`)} : true;
  };
}

/** Only paths and queries are coerced. In a body, `null` for a yes-or-no answer must not become "no". */
export const compileValidator: FastifySchemaCompiler<object> = ({schema, httpPart}) =>
  httpPart === 'body' ? exact.compile(schema) : compileForText(schema);
