import {ZipPlace, ZipText} from '@bidfinder/core/api/profile';
import {Type} from '@sinclair/typebox';
import {PUBLIC, type Api} from '../http/api';
import {requireZip} from './require-zip';

export async function placeRoutes(api: Api): Promise<void> {
  api.get(
    '/geocode',
    {
      config: PUBLIC,
      schema: {
        summary: 'Where a ZIP is',
        querystring: Type.Object({zip: ZipText}),
        response: {200: ZipPlace},
      },
    },
    async ({query}) => requireZip(query.zip, 404),
  );
}
