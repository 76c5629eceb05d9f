const PLAIN = /^\d*$/;
const EXPONENT = /^(\d)[.,](\d+)E\+?(\d{1,2})$/i;
/** SAM.gov writes at most two decimals, so three digits after any mark are thousands. */
const GROUPED = /^\$? ?(\d{1,3}(?:[\s,.']\d{3})+|\d+)(?:[.,](\d{1,2}))?$/;

/** Such as 2.38E+05, from which the last digits are gone. */
export function hasLostDigits(text: string): boolean {
  const [, , decimals, power] = EXPONENT.exec(text) ?? [];
  return decimals !== undefined && decimals.length < Number(power);
}

/** A code or a sum as SAM.gov wrote it, from how a spreadsheet saves it: 238,160, 238160.0 or 2.38160E+05. Other text stays. */
export function asWrittenBySam(text: string): string {
  if (PLAIN.test(text)) {
    return text;
  }
  if (EXPONENT.test(text)) {
    return hasLostDigits(text) ? '' : String(Number(text.replace(',', '.')));
  }
  const [, whole, cents = '0'] = GROUPED.exec(text) ?? [];
  return whole === undefined ? text : whole.replace(/\D/g, '') + (Number(cents) ? `.${cents}` : '');
}
