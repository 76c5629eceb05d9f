import {Type, type Static, type TObject, type TProperties} from '@sinclair/typebox';
import {Ajv, type ErrorObject} from 'ajv';
import envSchema from 'env-schema';
import {StartupError} from './startup-error';

export type Env = Record<string, string | undefined>;

/** Blank and `none` both mean "not set". */
export function givenSettings(env: Env): Env {
  return Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value && value.toLowerCase() !== 'none'),
  );
}

// A schema's `description` ends the sentence "NAME must be …".
export const textSetting = Type.Optional(Type.String());

export const listSetting = Type.Unsafe<string[]>({type: 'string', separator: ',', default: ''});

export const wholeSetting = (fallback: number, minimum = 0, maximum?: number) =>
  Type.Integer({
    default: fallback,
    minimum,
    maximum,
    description: `a whole number${maximum ? ` from ${minimum} to ${maximum}` : minimum ? `, at least ${minimum}` : ''}`,
  });

export const urlSetting = (protocols = ['https', 'http']) =>
  Type.Optional(
    Type.String({
      format: 'url',
      pattern: `^(${protocols.join('|')})://`,
      description: `a URL that starts with ${protocols.join(':// or ')}://`,
    }),
  );

const ajv = new Ajv({
  useDefaults: true,
  coerceTypes: true,
  keywords: [envSchema.keywords.separator],
  formats: {url: (text: string) => URL.canParse(text)},
  removeAdditional: true,
});

/** An area's own settings, checked and with their defaults. */
export function readEnv<Fields extends TProperties>(
  env: Env,
  fields: Fields,
): Static<TObject<Fields>> {
  const data = givenSettings(env);
  for (const name of Object.keys(fields).filter(key => fields[key]!.separator)) {
    data[name] = data[name]?.match(/[^,\s]+/g)?.join();
  }
  try {
    return envSchema({schema: Type.Object(fields), data, env: false, ajv});
  } catch (error) {
    const name = (error as {errors?: ErrorObject[]}).errors?.[0]?.instancePath.slice(1);
    throw name ? new StartupError(`${name} must be ${fields[name]!.description}.`) : error;
  }
}
