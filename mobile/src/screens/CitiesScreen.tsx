import { useState } from 'react';
import { Keyboard } from 'react-native';

import { tidyText } from '@evenbrief/core/contract/fields';
import { LIMITS } from '@evenbrief/core/contract/limits';
import MapPin from 'lucide-react-native/icons/map-pin';

import { EmptyState } from '@/components/EmptyState';
import { CityResults } from '@/components/personal/CityResults';
import { FeedList } from '@/components/personal/FeedList';
import { KeyPrompt } from '@/components/personal/KeyPrompt';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useFeedStatuses } from '@/hooks/useFeedStatuses';
import { useRefreshAfterAdding } from '@/hooks/useRefreshAfterAdding';
import { t } from '@/i18n';
import { addCity } from '@/stores/follows';
import { showToast } from '@/stores/toast';

import type { Place } from '@evenbrief/core/contract/places';
import type { ReactNode } from 'react';

export function CitiesScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const query = tidyText(typed);
  const feeds = useFeedStatuses('local');
  const limitMessage = t('personal.cities.limit', { limit: LIMITS.cities });
  useRefreshAfterAdding();

  function choose(place: Place): void {
    const result = addCity(place);
    if (result === 'duplicate')
      return showToast({ message: t('personal.cities.duplicate', { name: place.name }) });
    if (result === 'limit') return showToast({ message: limitMessage });
    setTyped('');
    Keyboard.dismiss();
  }

  const followed =
    feeds.length > 0 ? (
      <FeedList
        title={t('personal.cities.list', { used: feeds.length, limit: LIMITS.cities })}
        feeds={feeds}
      />
    ) : (
      <EmptyState
        icon={MapPin}
        title={t('personal.cities.emptyTitle')}
        message={t('personal.cities.empty')}
      />
    );

  return (
    <Screen title={t('personal.cities.title')} testID="cities">
      <SearchField
        label={t('personal.cities.search')}
        placeholder={t('personal.cities.placeholder')}
        hint={feeds.length < LIMITS.cities ? t('personal.cities.searchHint') : limitMessage}
        maxLength={LIMITS.queryMaxLength}
        value={typed}
        onChangeText={setTyped}
      />
      {!query && <KeyPrompt kind="local" />}
      {query ? <CityResults query={query} onChoose={choose} /> : followed}
    </Screen>
  );
}
