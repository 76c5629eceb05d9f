import {readLines} from '../../src/places/data-files';

/** Every row of the ZIP table: ZIP, latitude, longitude, city, state and time zone. */
export const zipRows = () => readLines('zips.tsv').map(line => line.split('\t'));
