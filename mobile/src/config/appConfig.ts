import { webAddressSchema } from '@evenbrief/core/contract/fields';
import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  apiUrl: webAddressSchema,
  /** The model service that Key Setup points to. */
  keyService: z.object({
    name: z.string().min(1),
    keyPage: webAddressSchema,
    url: webAddressSchema,
    model: z.string().min(1),
  }),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** The values that the build put in the app's configuration. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
