import type {KnownBid, Situation} from '@bidfinder/core/bids/known-bid';
import {milesToBid} from '@bidfinder/core/places/distance';
import {useNow} from '../../hooks/useNow';
import {useContractor} from '../profile/contractor';
import {useRegistration} from '../registration/registrationApi';

export function useSituation(bid: KnownBid): Situation {
  const contractor = useContractor();
  return {
    bid,
    miles: milesToBid(contractor, bid),
    radiusMiles: contractor.radiusMiles,
    crewSize: contractor.crewSize,
    capacityUsd: contractor.bondingCapacityUsd,
    certifications: contractor.certifications,
    registration: useRegistration().progress,
    ...useNow(),
  };
}
