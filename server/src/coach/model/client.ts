import {DAY_MS} from '@bidfinder/core/units/time';
import {readEnv, textSetting, urlSetting, wholeSetting} from '../../runtime/env';
import {type Settings} from '../../runtime/settings';
import {StartupError} from '../../runtime/startup-error';
import {
  ModelFailure,
  toCompletion,
  toFailure,
  withoutReasoning,
  type Completion,
} from './completion';
import {callEndpoint, type Call, type Prompt, type RawReply} from './endpoint';
import {MIN_PROMPT_CHARS, remedyFor, sizeThatFits} from './endpoint-limits';

export type Model = {
  /** Who runs it, as the consent screen names them. */
  provider: string;
  callsPerDay: number;
  /** The most that a prompt may hold. */
  promptChars: number;
  /** `write` gives the prompt for a budget of characters, and is called again when the endpoint needs a shorter one. */
  complete(
    write: (budget: number) => Prompt,
    onText?: (soFar: string) => void,
  ): Promise<Completion>;
};

type ExtraFields = Call['fields'];

/** After this the full size is tried again, in case the endpoint has been given more room. */
const SIZE_REMEMBERED_MS = DAY_MS;

const lengthOf = ({system, messages}: Prompt): number =>
  messages.reduce((sum, {content}) => sum + content.length, system.length);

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

/** The operator's OpenAI-compatible endpoint, or null when none is set. */
export function createModel({env}: Settings): Model | null {
  const given = readEnv(env, {
    COACH_BASE_URL: urlSetting(),
    COACH_MODEL: textSetting,
    COACH_API_KEY: textSetting,
    COACH_PROVIDER: textSetting,
    COACH_EXTRA_FIELDS: textSetting,
    COACH_PROMPT_CHARS: wholeSetting(40_000, MIN_PROMPT_CHARS),
    COACH_TIMEOUT_MS: wholeSetting(45_000),
    COACH_MAX_TOKENS: wholeSetting(600),
    COACH_CALLS_PER_DAY: wholeSetting(2000),
  });
  const {COACH_BASE_URL: baseURL, COACH_MODEL: modelName} = given;
  if (!baseURL) {
    return null;
  }
  if (!modelName) {
    throw new StartupError('COACH_BASE_URL is set, so COACH_MODEL must name the model.');
  }
  const endpoint = {baseURL, modelName, apiKey: given.COACH_API_KEY};
  const extraFields = readExtraFields(given.COACH_EXTRA_FIELDS);
  let limitField = 'max_tokens';
  let learnt = {chars: Infinity, until: 0};
  let omitsOpeningTag = false;

  return {
    provider: given.COACH_PROVIDER ?? new URL(baseURL).hostname,
    callsPerDay: given.COACH_CALLS_PER_DAY,
    promptChars: given.COACH_PROMPT_CHARS,
    async complete(write, onAnswer) {
      const signal = AbortSignal.timeout(given.COACH_TIMEOUT_MS);
      const firstBudget = Date.now() < learnt.until ? learnt.chars : given.COACH_PROMPT_CHARS;
      const onText =
        onAnswer &&
        ((raw: string): void =>
          onAnswer(omitsOpeningTag && !raw.includes('</think>') ? '' : withoutReasoning(raw)));

      async function ask(budget: number, field: string): Promise<Completion> {
        const prompt = write(budget);
        const length = lengthOf(prompt);
        const fields = {
          ...(given.COACH_MAX_TOKENS > 0 && {[field]: given.COACH_MAX_TOKENS}),
          ...extraFields,
        };
        let reply: RawReply;
        try {
          reply = await callEndpoint(endpoint, {prompt, fields, signal, onText});
        } catch (error) {
          const remedy = remedyFor(error as object);
          if (remedy === 'other_limit_field' && field === 'max_tokens') {
            return ask(budget, 'max_completion_tokens');
          }
          if (remedy === 'shorter_prompt' && Math.min(length, budget) > MIN_PROMPT_CHARS) {
            return ask(Math.max(MIN_PROMPT_CHARS, Math.floor(Math.min(length, budget) / 2)), field);
          }
          throw error instanceof ModelFailure ? error : toFailure(error as Error);
        }
        // An answer from part of the evidence, or without the rules, is not kept.
        const fitting = sizeThatFits(Math.min(length, budget), reply.tokensRead);
        if (fitting !== null) {
          return ask(fitting, field);
        }
        limitField = field;
        omitsOpeningTag = reply.text.includes('</think>') && !reply.text.includes('<think>');
        if (budget < firstBudget) {
          learnt = {chars: budget, until: Date.now() + SIZE_REMEMBERED_MS};
        }
        return toCompletion(reply.text, reply.finishReason);
      }
      return ask(firstBudget, limitField);
    },
  };
}
