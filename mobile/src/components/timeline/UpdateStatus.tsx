import { StyleSheet, View } from 'react-native';

import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { healthQuery } from '@/services/serverStatus';
import { SPACE, TOUCH_TARGET, TYPE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { Connection } from '@/hooks/timeline/useDays';
import type { ReactNode } from 'react';

export interface UpdateStatusProps {
  connection: Connection;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Says when the news was last updated, or why it has not been. A tap refreshes. */
export function UpdateStatus({
  connection,
  isRefreshing,
  onRefresh,
}: UpdateStatusProps): ReactNode {
  const { data: health, isLoading } = useQuery(healthQuery);
  const today = useToday();

  function describe(): [status: string, tone: 'secondary' | 'warning'] {
    if (connection === 'retrying' || connection === 'failed') {
      return [t(`timeline.status.${connection}`), 'warning'];
    }
    if (isRefreshing || isLoading) return [t('timeline.status.checking'), 'secondary'];
    if (health?.status === 'delayed') return [t('timeline.status.delayed'), 'warning'];
    if (!health?.lastIngestAt) return [t('timeline.status.unknown'), 'secondary'];
    const time = formatMoment(health.lastIngestAt, today);
    return [t('timeline.status.updated', { time }), 'secondary'];
  }
  const [status, tone] = describe();

  return (
    <Touchable
      label={t('timeline.status.spoken', { status })}
      feedback="fade"
      onPress={() => onRefresh()}
      testID="update-status"
      style={styles.target}
    >
      <View style={styles.line}>
        <Icon as={RefreshCw} size={12} tone={tone} />
        <Text variant={tone === 'warning' ? 'tag' : 'meta'} tone={tone} style={styles.words}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

const REACH = TOUCH_TARGET - TYPE.meta.lineHeight;

const styles = StyleSheet.create({
  // The line is small, so its touch target reaches up over the title.
  target: { marginTop: -REACH, paddingTop: REACH },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
