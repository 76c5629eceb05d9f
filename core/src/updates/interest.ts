import type {Bid} from '../api/bids';
import {eligibilityOf, isRuledOut, type Reserved} from '../bids/eligibility';
import {isWithinRadius, milesToBid, type Radius} from '../places/distance';
import type {HeldCertifications} from '../profile/certifications';

export type Firm = {
  lat: number | null;
  lon: number | null;
  radiusMiles: Radius;
  certifications: HeldCertifications;
};

export const homeOf = ({lat, lon}: Pick<Firm, 'lat' | 'lon'>) =>
  lat === null || lon === null ? null : {lat, lon};

/** Whether a job of the firm's trade would show on its list, and not be folded away. */
export function isWithinReach(bid: Reserved & Pick<Bid, 'popLat' | 'popLon'>, firm: Firm): boolean {
  return (
    isWithinRadius(milesToBid(homeOf(firm), bid), firm.radiusMiles) &&
    !isRuledOut(eligibilityOf(bid, firm.certifications))
  );
}
