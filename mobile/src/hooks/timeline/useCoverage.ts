import { useMemo } from 'react';

import { WORLD } from '@evenbrief/core/contract/protocol';
import { availableCoverage } from '@evenbrief/core/filtering/scope';

import { usePreferences } from '@/stores/preferences';

import { usePublishers } from '../usePublishers';

import type { Coverage } from '@evenbrief/core/filtering/scope';

interface ReaderCoverage extends Coverage {
  /** The reader wants national news, and the server has none for their country. */
  lacksCountry: boolean;
}

/** The coverage that the reader gets, which is what they chose if the server has it. */
export function useCoverage(): ReaderCoverage {
  const scope = usePreferences((preferences) => preferences.scope);
  const country = usePreferences((preferences) => preferences.country);
  const countries = usePublishers().data?.countries;

  return useMemo(() => {
    if (countries || country === WORLD) {
      const available = availableCoverage({ scope, country }, countries ?? []);
      return { ...available, lacksCountry: available.scope !== scope };
    }
    // The server may have fallen back on world news, so none of that is hidden yet.
    return { scope: scope === 'national' ? 'both' : scope, country, lacksCountry: false };
  }, [scope, country, countries]);
}
