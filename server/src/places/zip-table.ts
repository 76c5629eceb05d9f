import {readFileSync} from 'node:fs';
import type {ZipPlace} from '@bidfinder/core/api/profile';
import {shippedFile} from '../paths';

let table: Map<string, ZipPlace> | undefined;

export function zipTable(): Map<string, ZipPlace> {
  table ??= new Map(
    readFileSync(shippedFile('data/places/zips.tsv'), 'utf8')
      .trimEnd()
      .split('\n')
      .map(line => {
        const [zip = '', lat, lon, city = '', state = ''] = line.split('\t');
        return [zip, {zip, lat: Number(lat), lon: Number(lon), city, state}];
      }),
  );
  return table;
}
