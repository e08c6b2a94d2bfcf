import { StyleSheet, View } from 'react-native';

import { applyMutes } from '@evenbrief/core/filtering/mutes';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useSavedStories } from '@/hooks/useSavedStories';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { LOOKED_UP, noteAnnounced } from '@/stores/announcedFacts';
import { factsRead, markRead } from '@/stores/readingHistory';
import { correctionsOwed, noteCorrectionsSeen } from '@/stores/seenLines';
import { dismissWithdrawal } from '@/stores/withdrawnStories';
import { RADIUS, SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';
import { finalWording } from '@/utils/timeline/catchUp';

import { Button } from '../Button';
import { Card } from '../Card';
import { RowDivider } from '../RowGroup';
import { Corrections } from '../story/Corrections';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CompactStoryRow } from './CompactStoryRow';

import type { Withdrawal } from '@/stores/withdrawnStories';
import type { Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

interface DismissibleCardProps {
  name: string;
  onDismiss: () => void;
  testID: string;
  children: ReactNode;
}

/** A correction stays until the reader says that they have had it. */
function DismissibleCard({ name, onDismiss, testID, children }: DismissibleCardProps): ReactNode {
  return (
    <Card testID={testID} style={styles.card}>
      {children}
      <RowDivider />
      <Button
        compact
        variant="plain"
        label={t('timeline.since.dismiss')}
        spokenLabel={t('timeline.since.dismissNamed', { headline: name })}
        onPress={onDismiss}
        goesAway
      />
    </Card>
  );
}

export function CorrectionCard({ story }: { story: Story }): ReactNode {
  const corrections = correctionsOwed(story);
  const newLines = corrections.flatMap((each) => finalWording(story, each) ?? []);

  /** The new words have been had here, so they are not announced again as a new fact. */
  function dismiss(): void {
    const told = { ...story, facts: newLines };
    noteAnnounced([told], LOOKED_UP);
    if (factsRead(story.id)) markRead(told);
    noteCorrectionsSeen(story, newLines);
  }

  return (
    <DismissibleCard name={story.headline} onDismiss={dismiss} testID="correction-card">
      <Touchable
        feedback="fade"
        hint={t('timeline.card.hint')}
        onPress={() => openStory(story.id)}
        style={styles.body}
      >
        <Text variant="rowTitle">{story.headline}</Text>
        <Corrections story={story} corrections={corrections} />
      </Touchable>
    </DismissibleCard>
  );
}

export function WithdrawalCard({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { headline, category, publishedAt, urls = [] } = withdrawal;
  const mutes = useMuteFilter();
  const today = useToday();
  const [heir] = applyMutes(
    useSavedStories().stories.filter(({ sources }) =>
      sources.some(({ url }) => urls.includes(url))
    ),
    mutes
  );

  function name(): string {
    if (headline && !mutes.mutesText(headline)) return headline;
    if (!category || !publishedAt) return t('timeline.withdrawal.unnamed');
    return t('timeline.withdrawal.described', { category, time: formatMoment(publishedAt, today) });
  }

  return (
    <DismissibleCard
      name={name()}
      onDismiss={() => dismissWithdrawal(withdrawal)}
      testID="withdrawal-note"
    >
      <View accessible style={styles.body}>
        <View style={styles.label}>
          <Tag label={t('timeline.withdrawal.label')} tone="danger" />
        </View>
        <Text variant="rowTitle" tone="secondary">
          {name()}
        </Text>
        <Text variant="note">
          {t(heir ? 'timeline.withdrawal.merged' : 'timeline.withdrawal.message')}
        </Text>
      </View>
      {heir && <CompactStoryRow story={heir} />}
    </DismissibleCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.md, borderRadius: RADIUS.lg },
  label: { flexDirection: 'row' },
});
