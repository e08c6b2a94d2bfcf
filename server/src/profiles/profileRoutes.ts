import { profileSchema } from '@evenbrief/core/contract/profile';
import { z } from 'zod';

import { deleteProfile, saveProfile } from '../storage/profiles.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';

export function registerProfileRoutes(api: Api, context: Context): void {
  const response = { 204: z.undefined() };

  api.post(
    '/profile',
    {
      schema: {
        summary: "Register or replace the device's profile",
        body: profileSchema,
        response,
      },
    },
    async (request, reply) => {
      await saveProfile(context.db, request.reader.deviceHash, request.body, context.now());
      return reply.code(204).send();
    }
  );

  api.delete(
    '/profile',
    { schema: { summary: 'Delete everything stored about the device', response } },
    async (request, reply) => {
      await deleteProfile(context.db, request.reader.deviceHash);
      return reply.code(204).send();
    }
  );
}
