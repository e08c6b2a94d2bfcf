import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';
import { openArticle } from '@/utils/storyLinks';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { RowGroup, RowInset } from '../RowGroup';
import { Skeleton, SkeletonCard } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { OtherHeadlines } from '@/hooks/useOtherHeadlines';
import type { ReactNode } from 'react';

function HeadlineLink({ headline }: { headline: OtherHeadlines['headlines'][number] }): ReactNode {
  const time = formatMoment(headline.publishedAt, useToday());

  async function open(): Promise<void> {
    if (!(await openArticle(headline))) showToast({ message: t('personal.page.notOpened') });
  }

  return (
    <Touchable
      role="link"
      hint={t('personal.page.opensArticle')}
      onPress={open}
      testID="other-headline"
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="note">{headline.title}</Text>
        <Text variant="meta" tone="secondary">
          {`${headline.publisher} · ${time}`}
        </Text>
        {headline.isWithheld && (
          <Text variant="meta" tone="warning">
            {t('personal.page.withheld')}
          </Text>
        )}
      </View>
      <Icon as={ExternalLink} size={20} tone="secondary" />
    </Touchable>
  );
}

/** Plain links, set apart from stories because nothing in them has been checked. */
export function OtherHeadlineList({ state, headlines, retry }: OtherHeadlines): ReactNode {
  if (state === 'offline')
    return <Notice icon={WifiOff} tone="warning" message={t('personal.page.offline')} />;
  if (state === 'failed') {
    const action = { label: t('common.retry'), onPress: retry };
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={t('personal.feed.noHeadlines')}
        action={action}
      />
    );
  }
  if (state === 'loading') {
    return (
      <Skeleton>
        <SkeletonCard />
      </Skeleton>
    );
  }
  if (headlines.length === 0) return null;
  return (
    <RowGroup title={t('personal.page.otherHeadlines')}>
      <RowInset>
        <Text variant="meta" tone="secondary">
          {t('personal.page.ownWords')}
        </Text>
      </RowInset>
      {headlines.map((headline) => (
        <HeadlineLink key={headline.url} headline={headline} />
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
});
