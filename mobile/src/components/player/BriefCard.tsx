import { memo } from 'react';
import { View } from 'react-native';

import { useBriefOn } from '@/hooks/useBriefs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { audibleParts } from '@/services/player/audibleParts';
import { useBriefListCheck, useDownloads } from '@/stores/briefs';
import { bookmarkOf, isRunning, useListening, usePlayback } from '@/stores/playback';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { formatLength, heardTime } from '@/utils/briefTime';
import { editionName } from '@/utils/editionName';
import { formatDate } from '@/utils/formatTime';

import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DownloadControl } from './DownloadControl';
import { MissingBrief } from './MissingBrief';
import { PlayDisc, togglePlayback } from './PlayButton';

import type { AudibleParts } from '@/services/player/audibleParts';
import type { Bookmark } from '@/stores/playback';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

export const BRIEF_CARD_HEIGHT = 96;

function describeProgress(
  brief: Brief,
  parts: AudibleParts,
  bookmarks: Bookmark[]
): string | undefined {
  const bookmark = bookmarkOf(bookmarks, brief);
  if (bookmark?.isFinished) return t('player.card.played');
  if (bookmark?.briefId !== brief.id || bookmark.positionSec === 0) return undefined;
  const leftSec = parts.lengthSec - heardTime(parts.skipped, bookmark.positionSec);
  const minutes = Math.max(1, Math.round(leftSec / 60));
  return t('player.card.left', { minutes });
}

function ReadyBrief({ brief }: { brief: Brief }): ReactNode {
  const styles = useStyles();
  const status = usePlayback((now) => (now.brief?.id === brief.id ? now.status : 'idle'));
  const parts = audibleParts(brief, useMuteFilter());
  // The same text for as long as the brief plays, so that no tick redraws the card.
  const progress = useListening(({ bookmarks }) =>
    isRunning(status)
      ? t(status === 'loading' ? 'player.card.loading' : 'player.card.playing')
      : describeProgress(brief, parts, bookmarks)
  );
  const download = useDownloads((downloads) => downloads[brief.id]);
  const count = parts.chapters.length;
  const [date, edition] = [formatDate(brief.date), editionName(brief)];
  const summary = count > 0 ? `${date} · ${formatLength(parts.lengthSec)}` : date;
  const state =
    download === 'failed' && !isRunning(status) ? t('player.download.failed') : progress;
  const detail = count > 0 ? (state ?? t('player.stories', { count })) : t('player.allMuted.title');

  return (
    <Card testID="brief-card" style={[styles.card, styles.ready]}>
      <Touchable
        testID="brief-play"
        feedback="fade"
        label={t(isRunning(status) ? 'player.card.pause' : 'player.card.play', {
          summary,
          edition,
          detail,
        })}
        onPress={() => togglePlayback(brief, status)}
        style={styles.main}
      >
        <PlayDisc status={status} size={56} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Text variant="heading">{t('player.title')}</Text>
            <Text variant="tag" tone="action" style={styles.fitted}>
              {detail}
            </Text>
          </View>
          <Text variant="meta">{edition}</Text>
          <Text variant="meta">{summary}</Text>
        </View>
      </Touchable>
      <DownloadControl brief={brief} state={download} />
    </Card>
  );
}

/** Every state has the same height, so the stories below stay put when the brief arrives. */
export const BriefCard = memo(function BriefCard({ day }: { day: string }): ReactNode {
  const styles = useStyles();
  const brief = useBriefOn(day);
  const isNotFound = useBriefListCheck((check) => check === 'notFound');
  const [isOnline, today] = [useIsOnline(), useToday()];
  // After a 404, a saved copy of today's brief is offered as the latest.
  if (brief && !(isNotFound && isOnline && day === today)) return <ReadyBrief brief={brief} />;
  return (
    <Card testID="brief-missing" style={[styles.card, styles.missing]}>
      <MissingBrief day={day} />
    </Card>
  );
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: BRIEF_CARD_HEIGHT },
  ready: {
    padding: 0,
    paddingRight: SPACE.sm,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.line}, ${shadows.card}`,
  },
  missing: { gap: SPACE.md, padding: SPACE.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  fitted: { maxWidth: '100%' },
}));
