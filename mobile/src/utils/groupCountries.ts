import { foldText } from '@evenbrief/core/filtering/phrases';

import { t } from '@/i18n';
import { COUNTRIES } from '@/i18n/countries';

import { matchesName } from './matchesName';

import type { Group } from '@/components/GroupedList';

const BY_NAME = Object.entries(COUNTRIES)
  .map(([code, { name, native, alias = [] }]) => ({
    code,
    order: foldText(name),
    names: [code, name, native, ...alias],
  }))
  .sort((a, b) => (a.order < b.order ? -1 : 1));

/**
 * The codes that match a search: the reader's own country, those with national news, then the rest.
 * `covered` is unknown until the server has been reached once.
 */
export function groupCountries(query: string, current: string, covered?: string[]): Group[] {
  const found = BY_NAME.filter(({ names }) => matchesName(query, names)).map(({ code }) => code);
  const own = {
    title: t('settings.country.current'),
    keys: found.filter((code) => code === current),
  };
  const others = found.filter((code) => code !== current);
  if (!covered) return [own, { title: t('settings.country.all'), keys: others }];
  return [
    own,
    { title: t('settings.country.covered'), keys: others.filter((code) => covered.includes(code)) },
    {
      title: t('settings.country.uncovered'),
      keys: others.filter((code) => !covered.includes(code)),
    },
  ];
}
