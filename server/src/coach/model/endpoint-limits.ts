// What an endpoint can take is learnt from its replies, since the protocol has no way to ask.

export const MIN_PROMPT_CHARS = 6000;

/** English runs to about four characters a token, and tables to fewer. */
const CHARS_PER_TOKEN = {surely: 2.8, atMost: 5.5};
/** No context is this small, so a lower count is of something else, such as the part that was not cached. */
const FEWEST_TOKENS_BELIEVED = 500;
const SMALLEST_CONTEXT = 2048;

const ABOUT_LENGTH = /context|too (?:long|large|many)|exceed/i;

type Refusal = {statusCode?: number; responseBody?: string; lastError?: Refusal};

/** What to change after this error, or null when no change of ours could help. */
export function remedyFor(error: Refusal): 'other_limit_field' | 'shorter_prompt' | null {
  const {statusCode = 0, responseBody = ''} = error.lastError ?? error;
  const isAboutLength = ABOUT_LENGTH.test(responseBody);
  if (![400, 413, 422].includes(statusCode)) {
    return statusCode === 500 && isAboutLength ? 'shorter_prompt' : null;
  }
  return /max_(?:completion_)?tokens/.test(responseBody) && !isAboutLength
    ? 'other_limit_field'
    : 'shorter_prompt';
}

/** The size that fits, when the endpoint's count of tokens shows that it dropped part of the prompt; else null. */
export function sizeThatFits(promptChars: number, tokensRead = 0): number | null {
  const context = 2 ** Math.round(Math.log2(tokensRead));
  const filledItsContext = context >= SMALLEST_CONTEXT && Math.abs(context - tokensRead) <= 4;
  const readTooLittle =
    tokensRead >= FEWEST_TOKENS_BELIEVED && promptChars > tokensRead * CHARS_PER_TOKEN.atMost;
  const size = Math.max(MIN_PROMPT_CHARS, Math.floor(tokensRead * CHARS_PER_TOKEN.surely));
  return (filledItsContext || readTooLittle) && size < promptChars ? size : null;
}
