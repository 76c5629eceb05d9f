/** Federal dollar thresholds, shared by the Scorecard and the guide. */
export const THRESHOLDS_USD = {
  /** Above it, Davis-Bacon wages apply (FAR 22.403-1). */
  constructionWages: 2_000,
  /** Above it, service wage rules apply (FAR 22.1002-1). */
  serviceWages: 2_500,
  microPurchase: 15_000,
  /** Above it, a buy is normally advertised on SAM.gov. */
  advertised: 25_000,
  /** Above it, construction needs payment protection (FAR 28.102-1(b)). */
  paymentProtection: 35_000,
  /** Above it, construction needs performance and payment bonds (FAR 28.102-1(a)). */
  bonds: 150_000,
  eVerify: 150_000,
  overtime: 200_000,
  simplifiedAcquisition: 350_000,
  /** The most that a bid guarantee can be (FAR 28.101-2). */
  bidGuaranteeCap: 3_000_000,
  /** The largest contract that the SBA's bond guarantee covers without a certification. */
  sbaBondGuarantee: 9_000_000,
} as const;

export const BID_GUARANTEE_PERCENT = 20;
