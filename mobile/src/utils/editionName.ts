import { MORNINGS } from '@evenbrief/core/contract/brief';
import { WORLD } from '@evenbrief/core/contract/protocol';

import { t } from '@/i18n';
import { countryName } from '@/i18n/countries';

import type { Edition } from '@evenbrief/core/contract/brief';

/** "Kenya edition", or "World edition: Americas". */
export function editionName({ country, morning }: Edition): string {
  if (country !== WORLD) return t('player.edition.country', { country: countryName(country) });
  return t(`player.edition.${MORNINGS.find((known) => known === morning) ?? 'world'}`);
}
