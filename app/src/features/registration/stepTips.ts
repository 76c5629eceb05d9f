export type StepTips = {
  summary: string;
  atHand: string;
  wait: string;
  pitfall: string;
  /** What to know before starting, and the step that it points to. */
  first?: {message: string; stepNo: number};
};

const ONE_SITTING = 'Steps 4 to 6 take about 2 to 4 hours in all.';

/** In the order of the steps. SAM.gov's screens keep changing, so no tip describes a button. */
export const STEP_TIPS: readonly StepTips[] = [
  {
    summary:
      'SAM checks what you type against state and IRS records, so collect the papers first. Sole proprietors can register too.',
    atHand:
      'Your exact legal name, trade name, street address, start date and state of formation. Your EIN with its IRS letter (CP 575 or 147C). Bank routing and account numbers, yearly receipts and headcount.',
    wait: 'About an hour. A brand-new EIN may need two weeks or more before it can be checked.',
    pitfall:
      'Your state, IRS and bank records spell the name or address differently. A PO box is refused as the street address.',
  },
  {
    first: {
      message: 'Do this first: create your Login.gov account. You need it to ask for the ID.',
      stepNo: 3,
    },
    summary:
      'SAM matches your business to public records and gives you a permanent 12-character Unique Entity ID (UEI). The ID alone does not let you bid: register in full, for “All Awards”.',
    atHand:
      'Your formation papers, and a document under five years old that shows your business name and address. You upload them if SAM finds no match.',
    wait: 'Often the same day with a match. Allow days or weeks if you have to send documents.',
    pitfall:
      'Choosing ID only or grants only, adding a suite number that is not on your papers, or having an older record under the same name.',
  },
  {
    summary:
      'You sign in to SAM.gov with an account from Login.gov. Make it before you ask for the ID in step 2.',
    atHand:
      'A business email that you will keep for years, and a phone or authenticator app for two-factor sign-in.',
    wait: 'A few minutes.',
    pitfall:
      'Losing your second factor locks you out, so set up a backup. Sharing the login is not allowed, even with someone you pay to help.',
  },
  {
    summary:
      'Enter your business and bank details, and let the IRS confirm your tax ID. A US business is given its 5-character CAGE code without applying.',
    atHand:
      'The IRS letter from step 1, your bank account and ACH routing numbers, and who owns the business.',
    wait: ONE_SITTING,
    pitfall:
      'The taxpayer name is not exactly as the IRS has it, which is the most common hold-up. Another is giving the routing number for wires instead of the one for ACH.',
  },
  {
    summary:
      'List the work you do as industry (NAICS) codes. You can list several, and mark one as your main code. Your figures decide whether you count as a small business.',
    atHand:
      'Your NAICS codes, yearly receipts and headcount. The Coach can tell you the codes for your trade.',
    wait: ONE_SITTING,
    pitfall:
      'Entering profit where it asks for receipts, or leaving out the figures of affiliated businesses.',
  },
  {
    summary:
      'These are legal statements about your size, ownership, taxes and eligibility, and they last one year. You must also name your points of contact.',
    atHand:
      'Who owns what share of the business, any tax debts or debarments, and the name, phone and email of each contact.',
    wait: ONE_SITTING,
    pitfall:
      'Ticking a status that you do not hold, such as HUBZone or 8(a). Ticking a box does not certify you.',
  },
  {
    summary:
      'The IRS checks your tax ID, the Defense Logistics Agency (DLA) assigns your CAGE code, and your record turns Active. Renew it every 365 days, starting at least 45 days early.',
    atHand: 'Your inbox and its spam folder. Note the expiry date once SAM shows Active.',
    wait: 'About 10 business days if nothing is wrong. Two to four weeks is usual, and six happens.',
    pitfall:
      'Missing an email from DLA, which may allow only a few days to reply. A message that asks you to pay to register or renew is not from the government.',
  },
];
