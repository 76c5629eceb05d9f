const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Lower case, unless they begin a title. */
const JOINING_WORDS = wordSet('A AN AND AS AT BY FOR FROM IN INTO OF ON OR PER THE TO VIA WITH');

/** Any other word of up to three letters is taken for an acronym. */
const SHORT_WORDS = wordSet(`
  ACT ADD AGE AID AIR ALL ANA ANN ANY ARC ARE ARM ART ASH AVE BAG BAR BAY BE BED BID BIG BIN BOX BUS
  BUY CAB CAP CAR CAT COD CUT DAM DAY DE DEL DES DIV DOG DR DRY DUE EGG EL ELK ELM END EYE FAN FEE FIT
  FIX FLY FOG FOX FT FUR GAP GAS GUN GYM HOT HUB HUT ICE INC INN IS ITS JAY JET JOB JOE KEY KIT LAB LAS
  LAW LEE LID LOG LOS LOT LOW MAP MAT MAY MEN MID MIX MT MUD NET NEW NO NON NOT NUT OAK OFF OIL OLD ONE
  OUT PAD PAN PIN PIT PRE RAW RD RE RED RIG RIM RIO RIP ROD ROW RUN SAN SAW SEA SET SIX SKI SKY SOD ST
  SUB SUN TAP TAR TEN TIE TIN TOE TON TOP TOW TRI TUB TWO UP USE VAN WAR WAX WAY WEB WET`);

/** Acronyms that could pass for words. */
const ACRONYMS = wordSet(`
  AFCEC AFMC ANGB APHIS ARNG ARTCC ASOS ATCT BOMA CBOC CCTV CONUS CRAC DARPA DISA DOAS EHRM EIFS EPDM
  EVSE FEMA FLETC HEPA HVAC IDIQ JBER JBSA FLAP GAOA MACC MATOC MCAS MEDVAMC MILCON NASA NAVAIR NAVFAC
  NAVSEA NAVSUP NFPA NIST NOAA NPDES OCONUS OSHA PFAS PMIS SABER SATOC SCADA SCIF SDVOSB TRACON USACE
  USAF USAFA USAG USCG USCGC USDA USFS USGS USMA USMC USNS USPS VAHCS VAMC VISN WOSB WWTP III VIII`);

/** Abbreviations that look like acronyms. */
const CLIPPED_WORDS = wordSet('BLDG BLDGS BLVD DEPT HWY MGMT PKWY RPLC SVCS NATL');

const WORD_START =
  /^(?:[B-DF-HJ-NP-TV-XZ]|[BCFGPS]L|[BCDFGKPTW]R|[CGKPRSTW]H|S[CKMNPQTW]|S[CHPT]R|SCH|SPL|[CPT]HR|CHL|[DT]W|[GKP]N|PS|MC[A-Z]{1,2}?)?[AEIOUY]/;
const WORD_END = /[AEIOUY](?:[B-DF-HJ-NP-TV-XZ]{0,2}|[LMNRTCG][B-DF-HK-NP-TV-XZ]{2}|GHT|XT)S?$/;

const isAcronym = (word: string): boolean =>
  ACRONYMS.has(word) ||
  (!CLIPPED_WORDS.has(word) &&
    (word.length <= 3
      ? !SHORT_WORDS.has(word) && !JOINING_WORDS.has(word)
      : /^[A-Z]+$/.test(word) && !(WORD_START.test(word) && WORD_END.test(word))));

const capitalised = (word: string): string =>
  (word.charAt(0) + word.slice(1).toLowerCase()).replace(
    /^(Mc|O['’])(.)/,
    (_, start, next) => start + next.toUpperCase(),
  );

/** "Salem, OR", "A/C" and "Wing A" hold no joining word. */
function isLabel(word: string, before: string, after: string): boolean {
  return (
    word.length <= 2 &&
    (/^($|[,.)/&]| ?[-(]| \d{5}\b)/.test(after) ||
      /[./&]$/.test(before) ||
      (word === 'OR' && before === '') ||
      (word === 'A' &&
        /(BLDG|BUILDING|WING|PHASE|AREA|LOT|UNIT|DOCK|ZONE|GATE)\.? $/i.test(before)))
  );
}

function calmWord(word: string, before: string, after: string): string {
  if (/\d/.test(word)) {
    return /^\d+(ST|ND|RD|TH)$/.test(word) ? word.toLowerCase() : word;
  }
  if (JOINING_WORDS.has(word)) {
    const beginsPhrase = /(^|[:(] ?| - ?)$/.test(before);
    return isLabel(word, before, after)
      ? word
      : beginsPhrase
        ? capitalised(word)
        : word.toLowerCase();
  }
  const [, stem = word, possessive = ''] = /^(.+?)(['’]S)$/.exec(word) ?? [];
  const isGlossed = before.endsWith('(') && after.startsWith(')') && word.length <= 6;
  return (isGlossed || isAcronym(stem) ? stem : capitalised(stem)) + possessive.toLowerCase();
}

const WORD = /[\p{L}\d]+(?:['’]\p{L}+)?/gu;

/** Title case for the words that are in capitals. Acronyms, codes and building numbers stay as they are. */
export function calmCapitals(text: string): string {
  return text.replace(WORD, (word, index: number) =>
    /\p{Ll}/u.test(word)
      ? word
      : calmWord(
          word,
          text.slice(Math.max(0, index - 10), index),
          text.slice(index + word.length, index + word.length + 8),
        ),
  );
}

/** Whether ordinary words, and not only acronyms, make up much of the text's capitals. */
export function isShouting(text: string): boolean {
  const words = (text.match(WORD) ?? []).filter(word => word.length > 3 && !/\d/.test(word));
  const loud = words.filter(word => !/\p{Ll}/u.test(word) && !isAcronym(word)).length;
  return loud > 0 && (loud >= 3 || loud >= words.filter(word => /\p{Ll}/u.test(word)).length);
}
