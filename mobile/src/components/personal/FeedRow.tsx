import { StyleSheet, View } from 'react-native';

import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';

import { t } from '@/i18n';
import { whereIs } from '@/services/personal/feeds/feed';
import { unfollow } from '@/services/personal/feeds/unfollow';
import { showToast } from '@/stores/toast';
import { SPACE } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FeedStatusLine } from './FeedStatusLine';

import type { FeedWithStatus } from '@/hooks/useFeedStatuses';
import type { Feed } from '@evenbrief/core/following/types';
import type { ReactNode } from 'react';

function remove({ id, label }: Feed): void {
  const undo = unfollow(id);
  showToast({
    message: t('personal.feed.removed', { name: label }),
    action: { label: t('common.undo'), onPress: undo },
  });
}

export function FeedRow({ feed, status }: FeedWithStatus): ReactNode {
  return (
    <View testID="feed-row" style={styles.row}>
      <View style={styles.link}>
        <Touchable
          hint={t('personal.page.hint')}
          onPress={() => router.navigate({ pathname: '/feed/[id]', params: { id: feed.id } })}
          testID="open-feed"
          style={styles.words}
        >
          <Text variant="label" tone="action">
            {feed.city?.name ?? feed.label}
          </Text>
          {feed.city && (
            <Text variant="meta" tone="secondary">
              {whereIs(feed.city)}
            </Text>
          )}
          <FeedStatusLine status={status} />
        </Touchable>
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        tone="secondary"
        label={t('personal.feed.remove', { name: feed.label })}
        onPress={() => remove(feed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  link: { flex: 1 },
  words: { gap: 2, paddingVertical: SPACE.md, paddingLeft: SPACE.lg },
});
