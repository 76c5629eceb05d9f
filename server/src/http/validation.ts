import {Ajv} from 'ajv';
import type {FastifySchemaCompiler, FastifySchemaValidationError} from 'fastify';

const options = {removeAdditional: 'all', useDefaults: true, allowUnionTypes: true} as const;
const exact = new Ajv(options);
const fromText = new Ajv({...options, coerceTypes: true});

/** Ajv reads "Infinity" as a number, and then checks no bound on it. */
function compileForText(schema: object): ReturnType<FastifySchemaCompiler<object>> {
  const validate = fromText.compile(schema);
  return (values: Record<string, unknown> | null) => {
    if (!validate(values)) {
      return {error: validate.errors as FastifySchemaValidationError[]};
    }
    const [endless] = Object.entries(values ?? {}).find(([, value]) => value === Infinity || value === -Infinity) ?? [];
    return endless ? {error: new Error(`${endless} must be a finite number`)} : true;
  };
}

/** Only paths and queries are coerced. In a body, `null` for a yes-or-no answer must not become "no". */
export const compileValidator: FastifySchemaCompiler<object> = ({schema, httpPart}) =>
  httpPart === 'body' ? exact.compile(schema) : compileForText(schema);
