import type {Point} from '@bidfinder/core/distance';
import {once} from './data-files';
import {zipRows} from './zip-table';

const zonedPoints = once(() =>
  zipRows().map(([, lat, lon, , , zone]) => ({lat: Number(lat), lon: Number(lon), zone: zone!})),
);

/** The zone of the nearest ZIP. Each ZIP's own was looked up in the exact zone boundaries. */
export function timeZoneAt({lat, lon}: Point): string {
  const eastScale = Math.cos((lat * Math.PI) / 180);
  let nearest = {gap: Infinity, zone: 'UTC'};
  for (const point of zonedPoints()) {
    const gap = (point.lat - lat) ** 2 + ((point.lon - lon) * eastScale) ** 2;
    if (gap < nearest.gap) {
      nearest = {gap, zone: point.zone};
    }
  }
  return nearest.zone;
}
