import { StyleSheet, View } from 'react-native';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { t } from '@/i18n';
import { MAX_TITLE_SCALE, SPACE } from '@/theme';
import { dayOf } from '@/utils/days';
import { formatDate } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';

import type { ThreadLookup } from '@/hooks/useThread';
import type { ReactNode } from 'react';

/** The thread's name and length, and a word if only part of it is on show. */
export function ThreadHead({ title, stories, status, retry }: ThreadLookup): ReactNode {
  const count = stories.length;
  const first = stories.at(-1);
  return (
    <View style={styles.head}>
      <View style={styles.words}>
        <Text heading variant="headline" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
        <View style={styles.span}>
          <Icon as={Route} size={16} tone="action" />
          <Text variant="note" tone="secondary" style={styles.spanWords}>
            {status === 'whole' && first
              ? t('thread.span', { count, date: formatDate(dayOf(first.publishedAt)) })
              : t('thread.savedSpan', { count })}
          </Text>
        </View>
      </View>
      {status === 'offline' && (
        <Notice
          icon={WifiOff}
          tone="warning"
          message={t('thread.partial.offline')}
          testID="thread-partial"
        />
      )}
      {status === 'failed' && (
        <Notice
          icon={CloudOff}
          tone="warning"
          message={t('thread.partial.failed')}
          action={{ label: t('timeline.empty.tryAgain'), onPress: retry }}
          testID="thread-partial"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.md, paddingBottom: SPACE.md },
  words: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  span: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spanWords: { flex: 1 },
});
