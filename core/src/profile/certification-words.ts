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
    meaning: 'SBA-certified, with a service-disabled owner',
    only: 'Disabled-veteran firms only',
    needs: 'SBA certification as service-disabled veteran-owned',
  },
  vosb: {
    name: 'Veteran-owned (VOSB)',
    meaning: 'SBA-certified, owned and run by a veteran',
    only: 'Veteran firms only',
    needs: 'SBA certification as veteran-owned',
  },
  wosb: {
    name: 'Women-owned (WOSB)',
    meaning: 'Certified as owned and run by women',
    only: 'Women-owned firms only',
    needs: 'certification as women-owned',
  },
  '8a': {
    name: '8(a) program',
    meaning: "The SBA's program for disadvantaged owners",
    only: '8(a) firms only',
    needs: "a place in the SBA's 8(a) program",
  },
  hubzone: {
    name: 'HUBZone',
    meaning: 'SBA-certified, based in an area that it lists',
    only: 'HUBZone firms only',
    needs: 'HUBZone certification from the SBA',
  },
  native: {
    name: 'Native-owned',
    meaning: 'Majority-owned by a tribe or its members',
    only: 'Native-owned firms only',
    needs: 'majority Native American or tribal ownership',
  },
};

export function describeHeld(held: HeldCertifications): string {
  return held ? held.map(one => CERTIFICATION_WORDS[one].name).join(', ') || 'None' : 'Not set';
}
