import type {ZipPlace} from '@bidfinder/core/api/profile';
import {readZip, ZIP_HINT} from '@bidfinder/core/places/zip';
import {HttpError} from '../http/errors';
import {findZip, isMilitaryMail} from './zip-table';

export function requireZip(text: string, statusIfUnknown: number): ZipPlace {
  const zip = readZip(text);
  if (!zip) {
    throw new HttpError(400, 'invalid', ZIP_HINT);
  }
  const place = findZip(zip);
  if (!place) {
    throw new HttpError(
      statusIfUnknown,
      'unknown_zip',
      isMilitaryMail(zip)
        ? "We can't place that military mail ZIP. Enter the ZIP where your crew is based."
        : "We couldn't find that ZIP. Check the digits, or try one nearby.",
    );
  }
  return place;
}
