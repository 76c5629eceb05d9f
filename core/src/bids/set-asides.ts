import type {BidderLimit} from '../api/facts';
import {CERTIFICATION_WORDS} from '../profile/certification-words';
import type {Certification} from '../profile/certifications';

export type SetAside = {
  label: string;
  /** What a firm must hold or be beyond being small; null when any small business may bid. */
  needs: string | null;
  /** null where no limit of ours says it. */
  limit: BidderLimit | null;
};

function forFirmsWith(limit: Certification): SetAside {
  const {only, needs} = CERTIFICATION_WORDS[limit];
  return {label: only, needs, limit};
}

const DISADVANTAGED_WOMEN: SetAside = {
  label: 'Disadvantaged women-owned firms only',
  needs: 'certification as economically disadvantaged women-owned',
  limit: 'wosb',
};

const BY_CODE = new Map<string, SetAside>(
  Object.entries({
    SBA: {label: 'Small business', needs: null, limit: 'small'},
    SBP: {label: 'Small business, in part', needs: null, limit: 'small'},
    '8A': forFirmsWith('8a'),
    '8AN': forFirmsWith('8a'),
    HZC: forFirmsWith('hubzone'),
    HZS: forFirmsWith('hubzone'),
    SDVOSBC: forFirmsWith('sdvosb'),
    SDVOSBS: forFirmsWith('sdvosb'),
    VSA: forFirmsWith('vosb'),
    VSS: forFirmsWith('vosb'),
    WOSB: forFirmsWith('wosb'),
    WOSBSS: forFirmsWith('wosb'),
    EDWOSB: DISADVANTAGED_WOMEN,
    EDWOSBSS: DISADVANTAGED_WOMEN,
    IEE: forFirmsWith('native'),
    ISBEE: forFirmsWith('native'),
    BICIV: forFirmsWith('native'),
    LAS: {
      label: 'Local firms only',
      needs: 'a business in the area that the notice names',
      limit: null,
    },
  } as const),
);

/** SAM.gov's set-aside code in plain words. An unknown code is still shown as a restriction. */
export function describeSetAside(code: string | null): SetAside | null {
  if (code === null) {
    return null;
  }
  return (
    BY_CODE.get(code.toUpperCase()) ?? {
      label: `Set-aside ${code}`,
      needs: 'the status that the notice names',
      limit: null,
    }
  );
}
