import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { t } from '@/i18n';
import { usePosition } from '@/stores/playback';
import { SPACE } from '@/theme';
import { formatLength, spanAt } from '@/utils/briefTime';
import { formatDate } from '@/utils/formatTime';

import { Notice } from '../Notice';
import { Text } from '../Text';
import { ChapterCard } from './ChapterCard';

import type { Brief, Chapter } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';

/** For this long after the reader scrolls, the transcript stays where they put it. */
const READING_AHEAD_MS = 15 * SECOND_MS;

interface TranscriptProps {
  brief: Brief;
  /** Those that are not muted. */
  chapters: Chapter[];
}

export function Transcript({ brief, chapters }: TranscriptProps): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const touchedAt = useRef(0);
  const [tops, setTops] = useState<Partial<Record<string, number>>>({});
  const animated = !useIsMotionReduced();
  const current = usePosition((positionSec) => spanAt(chapters, positionSec));
  const mutedCount = brief.chapters.length - chapters.length;

  // The first chapter is shown with the heading above it.
  const currentTop = current === chapters[0] ? 0 : current && tops[current.storyId];
  useEffect(() => {
    if (currentTop === undefined || Date.now() - touchedAt.current < READING_AHEAD_MS) return;
    scroller.current?.scrollTo({ y: Math.max(0, currentTop - SPACE.sm), animated });
  }, [currentTop, animated]);

  return (
    <ScrollView
      ref={scroller}
      onScrollBeginDrag={() => (touchedAt.current = Date.now())}
      contentContainerStyle={styles.content}
    >
      <Text variant="label" tone="secondary">
        {[
          formatDate(brief.date),
          formatLength(brief.durationSec),
          t('player.stories', { count: chapters.length }),
        ].join(' · ')}
      </Text>
      {mutedCount > 0 && (
        <Notice icon={VolumeOff} message={t('player.transcript.muted', { count: mutedCount })} />
      )}
      {chapters.map((chapter) => (
        <View
          key={chapter.storyId}
          onLayout={({ nativeEvent: { layout } }) =>
            setTops((known) => ({ ...known, [chapter.storyId]: layout.y }))
          }
        >
          <ChapterCard brief={brief} chapter={chapter} isCurrent={chapter === current} />
        </View>
      ))}
      <Text variant="meta" tone="secondary" centered style={styles.footnote}>
        {t('player.transcript.voice')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  footnote: { padding: SPACE.md },
});
