export type SetAside = {
  label: string;
  /** What a firm must hold or be beyond being small; null when any small business may bid. */
  needs: string | null;
};

const SMALL: SetAside = {label: 'Small business', needs: null};
const EIGHT_A: SetAside = {label: '8(a) firms only', needs: "a place in the SBA's 8(a) program"};
const HUBZONE: SetAside = {
  label: 'HUBZone firms only',
  needs: 'HUBZone certification from the SBA',
};
const DISABLED_VETERAN: SetAside = {
  label: 'Disabled-veteran firms only',
  needs: 'SBA certification as service-disabled veteran-owned',
};
const VETERAN: SetAside = {
  label: 'Veteran firms only',
  needs: 'SBA certification as veteran-owned',
};
const WOMEN: SetAside = {label: 'Women-owned firms only', needs: 'certification as women-owned'};
const DISADVANTAGED_WOMEN: SetAside = {
  label: 'Disadvantaged women-owned firms only',
  needs: 'certification as economically disadvantaged women-owned',
};
const NATIVE: SetAside = {
  label: 'Native-owned firms only',
  needs: 'majority Native American or tribal ownership',
};

const BY_CODE = new Map<string, SetAside>(
  Object.entries({
    SBA: SMALL,
    SBP: {label: 'Small business, in part', needs: null},
    '8A': EIGHT_A,
    '8AN': EIGHT_A,
    HZC: HUBZONE,
    HZS: HUBZONE,
    SDVOSBC: DISABLED_VETERAN,
    SDVOSBS: DISABLED_VETERAN,
    VSA: VETERAN,
    VSS: VETERAN,
    WOSB: WOMEN,
    WOSBSS: WOMEN,
    EDWOSB: DISADVANTAGED_WOMEN,
    EDWOSBSS: DISADVANTAGED_WOMEN,
    IEE: NATIVE,
    ISBEE: NATIVE,
    BICIV: NATIVE,
    LAS: {label: 'Local firms only', needs: 'a business in the area that the notice names'},
  }),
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
    }
  );
}
