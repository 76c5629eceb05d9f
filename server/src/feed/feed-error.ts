/** A reason that a feed cannot be used, in words for the operator. It never quotes a key or a notice. */
export class FeedError extends Error {}

export const LARGEST_FILE_BYTES = 4e9;
