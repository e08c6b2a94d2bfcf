import { alertCheckSchema } from '@evenbrief/core/contract/alert';
import { PROFILE_MISSING } from '@evenbrief/core/contract/protocol';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';
import { checkAlert } from './checkAlert.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';

const checkQuerySchema = z.object({
  registered: z
    .stringbool()
    .default(false)
    .describe('The device has sent its profile, and wants a 404 if the server no longer holds it'),
});

export function registerAlertRoutes(api: Api, context: Context): void {
  api.post(
    '/alerts/check',
    {
      schema: {
        summary: "The device's current alert, if it has one",
        querystring: checkQuerySchema,
        response: { 200: alertCheckSchema },
      },
    },
    async ({ query, reader }) => {
      if (query.registered && !reader.isRegistered) {
        throw new ApiError(404, 'This device has no profile.', PROFILE_MISSING);
      }
      return { alert: await checkAlert(context, reader.deviceHash) };
    }
  );
}
