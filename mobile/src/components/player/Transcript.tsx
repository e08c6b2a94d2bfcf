import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { audibleParts } from '@/services/player/audibleParts';
import { usePosition } from '@/stores/playback';
import { SPACE } from '@/theme';
import { formatLength, spanAt } from '@/utils/briefTime';
import { editionName } from '@/utils/editionName';
import { formatDate } from '@/utils/formatTime';

import { Notice } from '../Notice';
import { Text } from '../Text';
import { ChapterCard } from './ChapterCard';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';

/** For this long after the reader scrolls, the transcript stays where they put it. */
const READING_AHEAD_MS = 15 * SECOND_MS;

export function Transcript({ brief }: { brief: Brief }): ReactNode {
  const { chapters, lengthSec } = audibleParts(brief, useMuteFilter());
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
      <View>
        <Text variant="label">{editionName(brief)}</Text>
        <Text variant="note" tone="secondary">
          {[
            formatDate(brief.date),
            ...(chapters.length > 0
              ? [formatLength(lengthSec), t('player.stories', { count: chapters.length })]
              : []),
          ].join(' · ')}
        </Text>
      </View>
      {mutedCount > 0 && (
        <Notice
          icon={VolumeOff}
          message={
            chapters.length > 0
              ? t('player.transcript.muted', { count: mutedCount })
              : t('player.allMuted.message')
          }
        />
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
