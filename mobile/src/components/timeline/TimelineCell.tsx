import { StyleSheet, View } from 'react-native';

import ListPlus from 'lucide-react-native/icons/list-plus';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { noteAnnounced } from '@/stores/announcedFacts';
import { usePreferences } from '@/stores/preferences';
import { noteLinesSeen } from '@/stores/seenLines';
import { useVisits } from '@/stores/visits';
import { COLUMN, SPACE } from '@/theme';
import { dayOf } from '@/utils/days';
import { formatDate, formatDayName } from '@/utils/formatTime';
import { bulletsFor } from '@/utils/timeline/frontPage';

import { Card } from '../Card';
import { JoinedRow } from '../JoinedRow';
import { BRIEF_CARD_HEIGHT, BriefCard } from '../player/BriefCard';
import { Text } from '../Text';
import { Bullets } from './Bullets';
import { CaughtUpLine } from './CaughtUpLine';
import { CompactStoryRow } from './CompactStoryRow';
import { CorrectionCard, WithdrawalCard } from './CorrectionCards';
import { DayHeading, PageHeading, SectionHeading } from './Headings';
import { StoryCard } from './StoryCard';
import { TimelineNotes } from './TimelineNotes';

import type { Completeness } from '@/hooks/timeline/useTimeline';
import type { TimelineRow } from '@/utils/timeline/rows';
import type { ReactNode } from 'react';

const SECTION_ICONS = {
  top: Sunrise,
  rest: Newspaper,
  corrections: PencilLine,
  updates: ListPlus,
  missed: History,
};

interface TimelineCellProps<Kind = TimelineRow['kind']> {
  row: TimelineRow & { kind: Kind };
  completeness: Completeness;
}

function EndOfToday({ row, completeness }: TimelineCellProps<'end-of-today'>): ReactNode {
  const hasMutes = usePreferences(({ mutes }) => mutes.length > 0);
  const claim =
    row.storyCount > 0
      ? t('timeline.caughtUp.today', { count: row.storyCount })
      : t(hasMutes ? 'timeline.caughtUp.nothingUnmuted' : 'timeline.caughtUp.nothingToday');
  return <CaughtUpLine completeness={completeness} claim={claim} testID="caught-up" />;
}

function MissedRow({ row }: Pick<TimelineCellProps<'missed'>, 'row'>): ReactNode {
  const { story, laterCount: count } = row;
  return (
    <CompactStoryRow
      story={story}
      time={formatDayName(dayOf(story.publishedAt), useToday())}
      showsThread
      threadNote={count > 0 ? t('timeline.since.later', { count }) : undefined}
    />
  );
}

function UpdateRow({ row }: Pick<TimelineCellProps<'update'>, 'row'>): ReactNode {
  const count = row.others.length;
  return (
    <CompactStoryRow
      story={row.story}
      time={formatDayName(dayOf(row.story.publishedAt), useToday())}
      showsThread
      threadNote={count > 0 ? t('timeline.since.others', { count }) : undefined}
    >
      <Bullets facts={row.facts} areNew />
    </CompactStoryRow>
  );
}

function contentOf(row: TimelineRow, completeness: Completeness): ReactNode {
  switch (row.kind) {
    case 'notes':
      return <TimelineNotes />;
    case 'since':
      return <PageHeading title={t('timeline.since.title')} testID="since-heading" />;
    case 'day':
      return <DayHeading day={row.day} />;
    case 'section': {
      const title = t(`timeline.sections.${row.section}`);
      return <SectionHeading icon={SECTION_ICONS[row.section]} title={title} />;
    }
    case 'brief':
      return <BriefCard day={row.day} />;
    case 'expired-brief':
      return (
        <Card style={styles.expired}>
          <Text variant="note" tone="secondary" centered>
            {t('timeline.briefExpired')}
          </Text>
        </Card>
      );
    case 'story':
      return <StoryCard story={row.story} size={row.size} />;
    case 'correction':
      return <CorrectionCard story={row.story} />;
    case 'withdrawal':
      return <WithdrawalCard withdrawal={row.withdrawal} />;
    case 'update':
      return <UpdateRow row={row} />;
    case 'missed':
      return <MissedRow row={row} />;
    case 'end-of-missed': {
      const claim = t('timeline.caughtUp.missed', { date: formatDate(row.sinceDay) });
      return <CaughtUpLine completeness={completeness} claim={claim} testID="end-of-missed" />;
    }
    case 'end-of-today':
      return <EndOfToday row={row} completeness={completeness} />;
  }
}

/** Draws one row of the Timeline. */
export function TimelineCell({ row, completeness }: TimelineCellProps): ReactNode {
  const { place } = row;
  const content = contentOf(row, completeness);
  return (
    <View
      testID={`cell-${row.kind === 'story' ? row.size : row.kind}`}
      style={[styles.cell, !place && styles.spaced, place?.isLast && styles.afterGroup]}
    >
      {place ? <JoinedRow {...place}>{content}</JoinedRow> : content}
    </View>
  );
}

/** Records the words that a row puts before the reader, and no others. */
export function noteRowSeen(row: TimelineRow): void {
  if (row.kind === 'story') {
    noteLinesSeen(row.story, [row.story.headline, ...bulletsFor(row.story, row.size)]);
  } else if (row.kind === 'missed') {
    noteLinesSeen(row.story, [row.story.headline]);
  } else if (row.kind === 'update') {
    noteLinesSeen(row.story, [row.story.headline, ...row.facts]);
    noteAnnounced([row.story, ...row.others], useVisits.getState().startedAt);
  }
}

const styles = StyleSheet.create({
  cell: { ...COLUMN, paddingHorizontal: SPACE.md },
  spaced: { paddingBottom: SPACE.sm },
  afterGroup: { paddingBottom: SPACE.lg },
  // A brief that runs out at midnight keeps its room, so that the list does not jump.
  expired: { justifyContent: 'center', minHeight: BRIEF_CARD_HEIGHT },
});
