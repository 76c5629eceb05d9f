export const CERTIFICATIONS = ['8a', 'hubzone', 'sdvosb', 'vosb', 'wosb', 'native'] as const;

export type Certification = (typeof CERTIFICATIONS)[number];

/** What a firm holds. Null until the contractor has said, and missing from a profile that an earlier release stored. */
export type HeldCertifications = readonly Certification[] | null | undefined;

export const isCertification = (value: string): value is Certification =>
  (CERTIFICATIONS as readonly string[]).includes(value);

/** A service-disabled veteran's firm is also a veteran's firm. */
export function holds(held: readonly Certification[], needed: Certification): boolean {
  return held.includes(needed) || (needed === 'vosb' && held.includes('sdvosb'));
}
