const MAX_NAME_LENGTH = 200;

/** A name from outside as one short line, or null when nothing is left of it. */
export function tidyName(name: string): string | null {
  const line = name.slice(0, MAX_NAME_LENGTH).replace(/[\p{C}\s]+/gu, ' ');
  return line.trim() || null;
}
