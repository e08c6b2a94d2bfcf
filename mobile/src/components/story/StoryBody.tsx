import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFocused } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { factsRead, markRead } from '@/stores/readingHistory';
import { correctionsOwed, linesOf, noteCorrectionsSeen, seenWith } from '@/stores/seenLines';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';
import { isReportable, openReport } from '@/utils/reportLinks';
import { isCutByMute } from '@/utils/storyText';

import { Card } from '../Card';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Corrections } from './Corrections';
import { Developments } from './Developments';
import { FactRow } from './FactRow';
import { MutedFactsNote } from './MutedFactsNote';
import { SourceList } from './SourceList';
import { StoryLabels } from './StoryLabels';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

/** A whole fact can stand in as the headline, and would fill the screen at full size. */
const LONG_HEADLINE = 90;
/** Still larger than facts at 200%, and small enough that its words are not split. */
const HEADLINE_MAX_SCALE = 1.6;

export function StoryBody({ story }: { story: TaggedStory }): ReactNode {
  const today = useToday();
  // Fixed for this visit, so that marking the story as read does not clear what it points out.
  const [opening] = useState(() => ({
    read: factsRead(story.id) ?? story.facts,
    seen: seenWith(story),
  }));

  const corrections = correctionsOwed(story, opening.seen);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    markRead(story);
    noteCorrectionsSeen(story, linesOf(story));
  }, [story, isFocused]);

  return (
    <>
      <View style={styles.lead}>
        <Text
          heading
          selectable
          variant={story.headline.length > LONG_HEADLINE ? 'title' : 'headline'}
          maxFontSizeMultiplier={HEADLINE_MAX_SCALE}
          testID="story-headline"
        >
          {story.headline}
        </Text>
        <StoryLabels
          story={story}
          time={t('story.updated', { time: formatMoment(story.updatedAt, today) })}
        >
          {story.developing && <Tag label={t('story.developing')} tone="warning" icon={Activity} />}
        </StoryLabels>
      </View>
      {corrections.length > 0 && (
        <Section title={t('story.correction.title')}>
          <Card style={styles.corrections}>
            <Corrections story={story} corrections={corrections} />
          </Card>
        </Section>
      )}
      {story.facts.length > 0 && (
        <RowGroup title={t('story.facts.title')} footer={t('story.facts.footer')}>
          {story.facts.map((fact, index) => (
            <FactRow
              key={fact}
              story={story}
              fact={fact}
              evidence={story.evidence[index] ?? []}
              isNew={!opening.read.includes(fact)}
            />
          ))}
        </RowGroup>
      )}
      {isCutByMute(story) && <MutedFactsNote />}
      <Developments story={story} />
      <SourceList story={story} />
      {isReportable(story) && (
        <RowGroup>
          <Row
            icon={Flag}
            label={t('story.report.title')}
            onPress={() => openReport(story)}
            testID="report-story"
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lead: { gap: SPACE.md, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
  corrections: { gap: SPACE.sm, padding: SPACE.sm },
});
