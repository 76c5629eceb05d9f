import type {Profile} from '@bidfinder/core/api/profile';
import type {Point} from '@bidfinder/core/places/distance';
import type {Trade} from '@bidfinder/core/profile/trades';
import {createContext, useContext} from 'react';

export type Contractor = Profile & Point & {trade: Trade; zip: string; city: string; state: string};

export function isSetUp(profile: Profile): profile is Contractor {
  return profile.trade !== null && profile.zip !== null;
}

export const ContractorContext = createContext<Contractor | null>(null);

/** The profile, on any contractor screen. */
export function useContractor(): Contractor {
  return useContext(ContractorContext)!;
}
