import type {Point} from '@bidfinder/core/distance';
import lookUpZone from '@photostructure/tz-lookup';

export const timeZoneAt = ({lat, lon}: Point): string => lookUpZone(lat, lon);
