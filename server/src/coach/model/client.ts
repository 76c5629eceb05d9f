import {readEnv, StartupError, textSetting, urlSetting, wholeSetting} from '../../runtime/env';
import {type Settings} from '../../runtime/settings';

export type Prompt = {system: string; messages: {role: 'user' | 'assistant'; content: string}[]};

export type Completion = {text: string; ending: 'done' | 'cut_short' | 'refused'};

export type Model = {
  /** Who runs it, as the consent screen names them. */
  provider: string;
  callsPerDay: number;
  promptChars: number;
  complete(prompt: Prompt): Promise<Completion>;
};

/** Its message is our own and safe to log. The library's errors hold the whole prompt. */
export class ModelFailure extends Error {}

type ExtraFields = Record<string, import('ai').JSONValue>;

const MIN_PROMPT_CHARS = 6000;
/** For an endpoint that ignores the output limit. */
const LONGEST_ANSWER = 6000;

const HINTS_BY_STATUS: Record<number, string> = {
  200: 'That was no chat completion. Check COACH_BASE_URL.',
  400: 'If the prompt was too long, lower COACH_PROMPT_CHARS.',
  401: 'Check COACH_API_KEY.',
  403: 'Check COACH_API_KEY.',
  404: 'Check COACH_MODEL, and that COACH_BASE_URL ends in /v1.',
};

function readExtraFields(json = '{}'): ExtraFields {
  try {
    const fields: unknown = JSON.parse(json);
    if (fields?.constructor === Object) {
      return fields as ExtraFields;
    }
  } catch {
    // Refused below, like any other value that is not an object.
  }
  throw new StartupError('COACH_EXTRA_FIELDS must be a JSON object, such as {"temperature":0.2}.');
}

/** Some templates leave out the opening tag. Reasoning that never closes leaves no answer. */
const withoutReasoning = (text: string): string =>
  text.split('</think>').at(-1)!.split('<think>')[0]!.trim();

function toCompletion(raw: string, finishReason: string): Completion {
  const text = withoutReasoning(raw.replaceAll('\0', ''));
  if (finishReason === 'content-filter') {
    return {text: '', ending: 'refused'};
  }
  if (text === '') {
    throw new ModelFailure(
      finishReason === 'length'
        ? 'Its output limit ran out before any answer. Raise COACH_MAX_TOKENS or turn reasoning off.'
        : 'Its answer was empty.',
    );
  }
  const isCut = finishReason === 'length' || text.length > LONGEST_ANSWER;
  return {text: text.slice(0, LONGEST_ANSWER), ending: isCut ? 'cut_short' : 'done'};
}

function toFailure(error: Error & {lastError?: Error}): ModelFailure {
  const {name, statusCode}: Error & {statusCode?: number} = error.lastError ?? error;
  if (name === 'TimeoutError' || name === 'AbortError') {
    return new ModelFailure('It took longer than COACH_TIMEOUT_MS.');
  }
  return new ModelFailure(
    statusCode
      ? `It answered ${statusCode} (${name}). ${HINTS_BY_STATUS[statusCode] ?? ''}`.trim()
      : `No usable reply (${name}).`,
  );
}

/** The operator's OpenAI-compatible endpoint, or null when none is set. */
export function createModel({env}: Settings): Model | null {
  const given = readEnv(env, {
    COACH_BASE_URL: urlSetting(),
    COACH_MODEL: textSetting,
    COACH_API_KEY: textSetting,
    COACH_PROVIDER: textSetting,
    COACH_EXTRA_FIELDS: textSetting,
    COACH_PROMPT_CHARS: wholeSetting(10_000, MIN_PROMPT_CHARS),
    COACH_TIMEOUT_MS: wholeSetting(45_000),
    COACH_MAX_TOKENS: wholeSetting(600),
    COACH_CALLS_PER_DAY: wholeSetting(2000),
  });
  const {COACH_BASE_URL: baseURL, COACH_MODEL: modelName, COACH_PROMPT_CHARS: promptChars} = given;
  if (!baseURL) {
    return null;
  }
  if (!modelName) {
    throw new StartupError('COACH_BASE_URL is set, so COACH_MODEL must name the model.');
  }
  const timeoutMs = given.COACH_TIMEOUT_MS;
  const request = {
    maxOutputTokens: given.COACH_MAX_TOKENS || undefined,
    providerOptions: {coach: readExtraFields(given.COACH_EXTRA_FIELDS)},
    maxRetries: 1,
  };
  const endpoint = {name: 'coach', baseURL, apiKey: given.COACH_API_KEY};

  return {
    provider: given.COACH_PROVIDER ?? new URL(baseURL).hostname,
    callsPerDay: given.COACH_CALLS_PER_DAY,
    promptChars,
    async complete(prompt) {
      const [{generateText}, {createOpenAICompatible}] = await Promise.all([
        import('ai'),
        import('@ai-sdk/openai-compatible'),
      ]);
      const {text, finishReason} = await generateText({
        ...request,
        ...prompt,
        model: createOpenAICompatible(endpoint).chatModel(modelName),
        abortSignal: AbortSignal.timeout(timeoutMs),
      }).catch(error => {
        throw toFailure(error);
      });
      return toCompletion(text, finishReason);
    },
  };
}
