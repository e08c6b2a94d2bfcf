import { StyleSheet, View } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';

import { t } from '@/i18n';
import { SPACE } from '@/theme';
import { openThread } from '@/utils/threadLinks';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { ThreadName } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Draws the link up into the padding of the card above it, which its touch target then replaces. */
export const THREAD_LINK_TUCK = { marginTop: -SPACE.lg, paddingHorizontal: SPACE.md } as const;

interface ThreadLinkProps {
  thread: ThreadName;
  /** Follows the title, as in "2 later developments". */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** One line that leads to a thread's page. It goes beside a card's touchable, never inside it. */
export function ThreadLink({ thread, note, style }: ThreadLinkProps): ReactNode {
  return (
    <Touchable
      role="link"
      label={[t('thread.link', { title: thread.title }), note].filter(Boolean).join(', ')}
      onPress={() => openThread(thread)}
      testID="thread-link"
      style={[styles.link, style]}
    >
      <Icon as={Route} size={14} tone="action" />
      <View style={styles.words}>
        <Text variant="tag" tone="action" style={styles.fitted}>
          {thread.title}
        </Text>
        {!!note && (
          <Text variant="meta" tone="secondary" style={styles.fitted}>
            {note}
          </Text>
        )}
      </View>
      <Icon as={ChevronRight} size={16} tone="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  fitted: { maxWidth: '100%' },
});
