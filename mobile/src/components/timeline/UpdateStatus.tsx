import { StyleSheet, View } from 'react-native';

import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useFreshness } from '@/hooks/timeline/useFreshness';
import { t } from '@/i18n';
import { SPACE, TOUCH_TARGET, TYPE } from '@/theme';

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
  const { updated, isDelayed } = useFreshness();

  function describe(): [status: string, tone: 'secondary' | 'warning'] {
    if (connection === 'retrying' || connection === 'failed') {
      return [t(`timeline.status.${connection}`), 'warning'];
    }
    if (isRefreshing) return [t('timeline.status.checking'), 'secondary'];
    if (isDelayed) return [t('timeline.status.delayed'), 'warning'];
    if (!updated) return [t('timeline.status.unknown'), 'secondary'];
    return [t('timeline.status.updated', { time: updated }), 'secondary'];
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
