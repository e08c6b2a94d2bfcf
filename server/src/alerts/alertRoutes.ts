import { alertCheckSchema } from '@evenbrief/core/contract/alert';

import { checkAlert } from './checkAlert.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';

export function registerAlertRoutes(api: Api, context: Context): void {
  api.post(
    '/alerts/check',
    {
      schema: {
        summary: "The device's current alert, if it has one",
        response: { 200: alertCheckSchema },
      },
    },
    async ({ reader }) => ({ alert: await checkAlert(context, reader.deviceHash) })
  );
}
