export const MAX_QUESTION_LENGTH = 1000;

/** The last line of every answer. */
export const VERIFY_REMINDER = 'Verify this against the solicitation before you bid.';

export const COACH_UNAVAILABLE = 'Coach unavailable, try again';

/** The most that the built-in Coach writes, reminder included. */
export const MAX_ANSWER_LENGTH = 1200;

export const withReminder = (answer: string): string => `${answer}\n\n${VERIFY_REMINDER}`;
