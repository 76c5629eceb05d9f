import {Ajv} from 'ajv';
import type {FastifySchemaCompiler} from 'fastify';

const options = {removeAdditional: 'all', useDefaults: true, allowUnionTypes: true} as const;
const exact = new Ajv(options);
const fromText = new Ajv({...options, coerceTypes: true});

/** Only paths and queries are coerced. In a body, `null` for a yes-or-no answer must not become "no". */
export const compileValidator: FastifySchemaCompiler<object> = ({schema, httpPart}) =>
  (httpPart === 'body' ? exact : fromText).compile(schema);
