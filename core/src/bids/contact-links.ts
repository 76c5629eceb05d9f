/** The first email address in a text, such as a notice's email field. */
export function addressIn(text: string | null | undefined): string | null {
  return /[\w.+'-]{1,64}@[\w-]+(?:\.[\w-]+)+/.exec(text ?? '')?.[0].replace(/^['.]+/, '') ?? null;
}

// Half of an emoji, as in a title that was cut short, cannot be encoded.
const encoded = (text: string): string => encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, ''));

/** A `mailto:` link to the first address in `text`, or null when it holds none. */
export function mailLink(text: string, subject: string, body?: string): string | null {
  const address = addressIn(text);
  const fields = `subject=${encoded(subject.replace(/[\r\n]+/g, ' '))}${body ? `&body=${encoded(body)}` : ''}`;
  return address && `mailto:${address}?${fields}`;
}

/** A `tel:` link, which pauses before an extension. null where we cannot tell what to dial, as with most foreign numbers. */
export function phoneLink(text: string): string | null {
  const [number = '', extension = ''] = text.split(/ext|x|#/i);
  const digits = number.replace(/\D/g, '');
  const [suffix] = /\d+/.exec(extension) ?? [];
  const international = /^\s*\+[2-9][\d ().-]{7,20}$/.test(number);
  if (!international && !/^1?[2-9]\d{9}$/.test(digits)) {
    return null;
  }
  return `tel:${international ? '+' : ''}${digits}${suffix ? `,${suffix}` : ''}`;
}

/** SAM.gov gives most numbers as ten bare digits. Any other form stays as written. */
export function formatPhone(text: string): string {
  return text.replace(/^1?([2-9]\d\d)(\d{3})(\d{4})$/, '($1) $2-$3');
}
