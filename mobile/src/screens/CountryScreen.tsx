import { useState } from 'react';

import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { usePublishers } from '@/hooks/usePublishers';
import { t } from '@/i18n';
import { countryName } from '@/i18n/countries';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { goBack } from '@/utils/goBack';
import { groupCountries } from '@/utils/groupCountries';

import type { ReactNode } from 'react';

function choose(country: string): void {
  updatePreferences({ country });
  goBack();
}

export function CountryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const chosen = usePreferences((preferences) => preferences.country);
  // Rows keep their places while the screen slides away after a choice.
  const [pinned] = useState(chosen);
  const covered = usePublishers().data?.countries;
  const pinnedCoverage =
    covered &&
    t(covered.includes(pinned) ? 'settings.country.covered' : 'settings.country.uncovered');

  return (
    <Screen title={t('settings.country.title')} scroll={false} testID="country-screen">
      <GroupedList
        search={
          <SearchField label={t('settings.country.search')} value={query} onChangeText={setQuery} />
        }
        groups={groupCountries(query, pinned, covered)}
        renderRow={(code) => (
          <Row
            role="radio"
            checked={code === chosen}
            label={countryName(code)}
            detail={code === pinned ? pinnedCoverage : undefined}
            onPress={() => choose(code)}
            trailing={code === chosen && <Icon as={Check} tone="action" />}
          />
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('settings.country.noMatch')}
            message={t('settings.country.noMatchHint')}
          />
        }
      />
    </Screen>
  );
}
