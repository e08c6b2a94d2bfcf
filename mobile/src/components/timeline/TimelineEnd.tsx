import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@evenbrief/core/contract/limits';

import { t } from '@/i18n';
import { SPACE } from '@/theme';

import { Button } from '../Button';
import { SkeletonCard } from '../Skeleton';
import { Text } from '../Text';

import type { Days } from '@/hooks/timeline/useDays';
import type { ReactNode } from 'react';

interface TimelineEndProps {
  days: Days;
  onRefresh: () => void;
}

/** What follows the last row: the next day loading, or the reason that there is no more. */
export function TimelineEnd({ days, onRefresh }: TimelineEndProps): ReactNode {
  const state = days.loadedTo ? days.connection : 'reached';
  if (state === 'ok' || state === 'retrying') {
    // It does not pulse, because it is mounted far below the screen for most of a scroll.
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} testID="older-loading">
        <SkeletonCard />
      </View>
    );
  }
  return (
    <View testID="timeline-end" style={styles.end}>
      <Text variant="note" tone="secondary" centered>
        {state === 'reached'
          ? t('timeline.end.reached', { days: LIMITS.serverDays })
          : t(`timeline.end.${state}`)}
      </Text>
      {state === 'failed' && (
        <Button compact variant="outline" label={t('timeline.end.load')} onPress={onRefresh} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
});
