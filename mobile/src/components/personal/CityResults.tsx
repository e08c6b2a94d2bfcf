import { StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useCitySearch } from '@/hooks/useCitySearch';
import { t } from '@/i18n';
import { whereIs } from '@/services/personal/feeds/feed';
import { isSamePlace, useFollows } from '@/stores/follows';
import { SPACE } from '@/theme';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Skeleton, SkeletonBar } from '../Skeleton';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { Place } from '@evenbrief/core/contract/places';
import type { ReactNode } from 'react';

function ResultRow({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const isAdded = useFollows(({ cities }) => cities.some((city) => isSamePlace(city, place)));
  const spoken = [
    isAdded ? place.name : t('personal.cities.add', { name: place.name }),
    place.hasLocalFeed && t('personal.cities.hasPublisher'),
    whereIs(place),
    isAdded && t('personal.cities.added'),
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      testID="city-result"
    >
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="label" style={styles.name}>
            {place.name}
          </Text>
          {place.hasLocalFeed && <Tag icon={Newspaper} label={t('personal.cities.hasPublisher')} />}
        </View>
        <Text variant="meta" tone="secondary">
          {whereIs(place)}
        </Text>
      </View>
      <Icon as={isAdded ? Check : Plus} size={24} tone={isAdded ? 'success' : 'action'} />
    </Touchable>
  );
}

interface CityResultsProps {
  query: string;
  onChoose: (place: Place) => void;
}

export function CityResults({ query, onChoose }: CityResultsProps): ReactNode {
  const { data: places, isPaused, isError, refetch } = useCitySearch(query);

  if (isPaused)
    return <Notice icon={WifiOff} tone="warning" message={t('personal.cities.offline')} />;
  if (isError) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={t('personal.cities.searchFailed')}
        action={retry}
      />
    );
  }
  if (!places) {
    return (
      <Skeleton>
        <Card style={styles.skeleton}>
          {(['35%', '70%', '45%', '60%', '30%', '65%'] as const).map((width) => (
            <SkeletonBar key={width} width={width} />
          ))}
        </Card>
      </Skeleton>
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('personal.cities.noMatchTitle')}
        message={t('personal.cities.noMatch')}
      />
    );
  }
  return (
    <RowGroup
      title={t('personal.cities.results')}
      footer={`${t('personal.cities.mentionsOnly')} ${t('personal.cities.credit')}`}
    >
      {places.map((place) => (
        <ResultRow
          key={`${place.name}, ${whereIs(place)}`}
          place={place}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  name: { maxWidth: '100%' },
  skeleton: { gap: SPACE.lg },
});
