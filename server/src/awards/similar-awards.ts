import type {JobAwards, ListedAward} from '@bidfinder/core/api/awards';
import type {Bid} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, RADIUS_CHOICES} from '@bidfinder/core/places/distance';
import {FEWEST_PRICES_TO_COMPARE} from '@bidfinder/core/pricing/award-prices';
import type {TradeAwards} from './award-index';

const MOST_SHOWN = 20;

type Similar = Pick<JobAwards, 'similar' | 'total' | 'radiusMiles'>;

/**
 * The trade's awards in the smallest circle around a job that holds enough prices to compare.
 * They come ring by ring, and newest first within a ring.
 */
export function similarAwards({entries}: TradeAwards, job: Bid): Similar {
  const {popLat: lat, popLon: lon} = job;
  const from = lat === null || lon === null ? null : {lat, lon};
  const others = entries
    .filter(({jobId, popCountry}) => jobId !== job.jobId && popCountry === job.popCountry)
    .map(entry => {
      const miles = milesToBid(from, entry);
      return {entry, miles, ring: RADIUS_CHOICES.findIndex(edge => isWithinRadius(miles, edge))};
    });
  const radiusMiles =
    RADIUS_CHOICES.find(
      (_, edge) =>
        others.filter(({entry, ring}) => ring <= edge && entry.hasPrice).length >=
        2 * FEWEST_PRICES_TO_COMPARE,
    ) ?? null;
  const within = others.filter(({miles}) => isWithinRadius(miles, radiusMiles));
  const similar = within
    .sort((a, b) => a.ring - b.ring)
    .slice(0, MOST_SHOWN)
    .map(({entry, miles}) => JSON.parse(`${entry.json}${miles}}`) as ListedAward);
  return {similar, total: within.length, radiusMiles};
}
