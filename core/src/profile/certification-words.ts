import type {Certification, HeldCertifications} from './certifications';

type CertificationWords = {
  name: string;
  /** Who qualifies, in plain words. */
  meaning: string;
  /** On a card. */
  only: string;
  /** Follows "You need". */
  needs: string;
};

export const CERTIFICATION_WORDS: Record<Certification, CertificationWords> = {
  sdvosb: {
    name: 'Disabled-veteran-owned (SDVOSB)',
    meaning: 'Owned and run by a service-disabled veteran, and certified by the SBA',
    only: 'Disabled-veteran firms only',
    needs: 'SBA certification as service-disabled veteran-owned',
  },
  vosb: {
    name: 'Veteran-owned (VOSB)',
    meaning: 'Owned and run by a veteran, and certified by the SBA',
    only: 'Veteran firms only',
    needs: 'SBA certification as veteran-owned',
  },
  wosb: {
    name: 'Women-owned (WOSB)',
    meaning: 'Owned and run by women, and certified for federal work',
    only: 'Women-owned firms only',
    needs: 'certification as women-owned',
  },
  '8a': {
    name: '8(a) program',
    meaning: "Accepted into the SBA's program for disadvantaged owners",
    only: '8(a) firms only',
    needs: "a place in the SBA's 8(a) program",
  },
  hubzone: {
    name: 'HUBZone',
    meaning: 'Based in an area that the SBA lists as underused, and certified by it',
    only: 'HUBZone firms only',
    needs: 'HUBZone certification from the SBA',
  },
  native: {
    name: 'Native-owned',
    meaning: 'At least 51% owned by a tribe or its enrolled members',
    only: 'Native-owned firms only',
    needs: 'majority Native American or tribal ownership',
  },
};

export function describeHeld(held: HeldCertifications): string {
  return held ? held.map(one => CERTIFICATION_WORDS[one].name).join(', ') || 'None' : 'Not set';
}
