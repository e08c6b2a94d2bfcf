import { memo } from 'react';
import { View } from 'react-native';

import { chapterSources } from '@evenbrief/core/filtering/briefMutes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { play, seekTo } from '@/services/player';
import { audibleParts } from '@/services/player/audibleParts';
import { isRunning, usePlayback, usePosition } from '@/stores/playback';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { entryOf, formatPosition, heardTime, spanAt } from '@/utils/briefTime';
import { tapFeedback } from '@/utils/haptics';
import { openStory } from '@/utils/storyLinks';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ThreadLink } from '../timeline/ThreadLink';
import { Touchable } from '../Touchable';
import { SoundBars } from './SoundBars';

import type { Brief, Chapter } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

interface ChapterCardProps {
  brief: Brief;
  chapter: Chapter;
  isCurrent: boolean;
}

export const ChapterCard = memo(function ChapterCard({
  brief,
  chapter,
  isCurrent,
}: ChapterCardProps): ReactNode {
  const styles = useStyles();
  const { headline, lines, thread } = chapter;
  const mutes = useMuteFilter();
  const spoken = usePosition((positionSec) => spanAt(lines, positionSec));
  const state = usePlayback(({ status }) => (isRunning(status) ? 'playing' : 'paused'));
  const time = formatPosition(heardTime(audibleParts(brief, mutes).skipped, entryOf(chapter)));
  const cue = isCurrent ? t(`player.transcript.${state}`, { time }) : time;
  const sources = chapterSources(chapter, mutes);

  function playFromHere(): void {
    tapFeedback();
    seekTo(entryOf(chapter));
    play(brief);
  }

  return (
    <Card
      testID={isCurrent ? 'current-chapter' : 'chapter'}
      style={[styles.card, isCurrent && styles.current]}
    >
      <Touchable
        label={t('player.transcript.playFrom', { cue, headline })}
        selected={isCurrent}
        onPress={playFromHere}
        style={styles.cue}
      >
        {isCurrent ? <SoundBars /> : <Icon as={Play} size={13} tone="action" filled />}
        <Text variant="tag" tone="action" style={styles.cueText}>
          {cue}
        </Text>
      </Touchable>
      <Touchable
        testID="chapter-story"
        feedback="fade"
        hint={t('player.transcript.opensStory')}
        onPress={() => openStory(chapter.storyId)}
        style={styles.story}
      >
        <View style={styles.headline}>
          <Text variant="heading" style={styles.headlineText}>
            {headline}
          </Text>
          <Icon as={ChevronRight} tone="secondary" />
        </View>
        {lines
          .filter((line) => line.kind === 'fact' && line.text !== headline)
          .map((line) => (
            <Text key={line.startSec} variant="body" tone={line === spoken ? 'text' : 'secondary'}>
              {line.text}
            </Text>
          ))}
        <Text variant="meta" tone="secondary">
          {t('player.transcript.sources', { count: sources.length, names: sources.join(', ') })}
        </Text>
      </Touchable>
      {thread && <ThreadLink thread={thread} style={styles.thread} />}
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, borderWidth: 2, borderColor: colors.card },
  current: { borderColor: colors.action },
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  cueText: { flex: 1 },
  story: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  thread: { borderTopWidth: 1, borderTopColor: colors.line },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  headlineText: { flex: 1 },
}));
