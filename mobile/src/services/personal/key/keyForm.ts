import { z } from 'zod';

import { t } from '@/i18n';

import type { SavedKey } from './savedKey';
import type { AppConfig } from '@/config/appConfig';

// Together these stay under the 2 kB that some iOS versions allow a keychain entry.
const MAX_KEY_LENGTH = 1000;
const MAX_ADDRESS_LENGTH = 300;
const MAX_MODEL_LENGTH = 150;

/** No sign-in part and no query: either could hide the real host, or hold a key. */
const HTTPS_ADDRESS =
  /^https:\/\/([a-z0-9-]+(\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w\-./~%:]*)?$/i;

export const hostOf = (url: string): string => url.split('/')[2] ?? url;

/** Drops what comes along when a key is copied: spaces, line breaks, quotation marks, "Bearer". */
const tidyKey = (pasted: string): string =>
  pasted.replace(/^\s*Bearer\s/i, '').replace(/[\s\p{Cf}"'`“”‘’]/gu, '');

const tidyAddress = (typed: string): string =>
  typed
    .trim()
    .replace(/^https:\/\/[^/]+/i, (origin) => origin.toLowerCase())
    .replace(/(\/chat\/completions)?\/*$/, '');

/** The rules of Key Setup's form. An empty key means the saved one, an empty model the app's. */
export function keyFormSchema(standard: AppConfig['keyService']): z.ZodType<SavedKey, SavedKey> {
  const key = z
    .string()
    .overwrite(tidyKey)
    .max(MAX_KEY_LENGTH, t('personal.key.errors.notAKey'))
    .regex(/^[!-~]*$/, t('personal.key.errors.notAKey'));

  return z.discriminatedUnion('isCustom', [
    z.object({
      isCustom: z.literal(false),
      key,
      url: z.string().overwrite(() => standard.url),
      model: z.string().overwrite((chosen) => chosen || standard.model),
    }),
    z.object({
      isCustom: z.literal(true),
      key,
      url: z
        .string()
        .overwrite(tidyAddress)
        .max(MAX_ADDRESS_LENGTH, t('personal.key.errors.address'))
        .regex(HTTPS_ADDRESS, t('personal.key.errors.address')),
      model: z
        .string()
        .trim()
        .min(1, t('personal.key.errors.model'))
        .max(MAX_MODEL_LENGTH, t('personal.key.errors.model')),
    }),
  ]);
}
