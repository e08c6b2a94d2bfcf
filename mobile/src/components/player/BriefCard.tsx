import { memo } from 'react';
import { View } from 'react-native';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { audibleParts } from '@/services/player';
import { useBriefList, useDownloads } from '@/stores/briefs';
import { isRunning, isSameEdition, useListening, usePlayback } from '@/stores/playback';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { formatLength } from '@/utils/briefTime';
import { formatDate } from '@/utils/formatTime';

import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DownloadControl } from './DownloadControl';
import { MissingBrief } from './MissingBrief';
import { PlayDisc, togglePlayback } from './PlayButton';

import type { Bookmark } from '@/stores/playback';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function describeProgress(brief: Brief, bookmarks: Bookmark[]): string | undefined {
  const bookmark = bookmarks.find((each) => isSameEdition(each, brief));
  if (bookmark?.isFinished) return t('player.card.played');
  if (bookmark?.briefId !== brief.id || bookmark.positionSec === 0) return undefined;
  const minutes = Math.max(1, Math.round((brief.durationSec - bookmark.positionSec) / 60));
  return t('player.card.left', { minutes });
}

function ReadyBrief({ brief }: { brief: Brief }): ReactNode {
  const styles = useStyles();
  const status = usePlayback((now) => (now.brief?.id === brief.id ? now.status : 'idle'));
  // The same text for as long as the brief plays, so that no tick redraws the card.
  const progress = useListening(({ bookmarks }) =>
    isRunning(status) ? t('player.card.playing') : describeProgress(brief, bookmarks)
  );
  const download = useDownloads((downloads) => downloads[brief.id]);
  const count = audibleParts(brief, useMuteFilter()).chapters.length;
  const stories = count > 0 ? t('player.stories', { count }) : t('player.card.allMuted');
  const summary = `${formatDate(brief.date)} · ${formatLength(brief.durationSec)}`;
  const detail = download === 'failed' ? t('player.download.failed') : (progress ?? stories);

  return (
    <Card testID="brief-card" style={[styles.card, styles.ready]}>
      <Touchable
        testID="brief-play"
        feedback="fade"
        label={t(isRunning(status) ? 'player.card.pause' : 'player.card.play', { summary, detail })}
        onPress={() => togglePlayback(brief, status)}
        style={styles.main}
      >
        <PlayDisc status={status} size={56} />
        <View style={styles.words}>
          <Text variant="heading">{t('player.title')}</Text>
          <Text variant="meta">{summary}</Text>
          <Text variant="tag" tone="action">
            {detail}
          </Text>
        </View>
      </Touchable>
      <DownloadControl brief={brief} state={download} />
    </Card>
  );
}

/** Every state has the same height, so the stories below stay put when the brief arrives. */
export const BriefCard = memo(function BriefCard({ day }: { day: string }): ReactNode {
  const styles = useStyles();
  const brief = useBriefList(({ briefs }) => briefs.find(({ date }) => date === day));
  if (brief) return <ReadyBrief brief={brief} />;
  return (
    <Card testID="brief-missing" style={[styles.card, styles.missing]}>
      <MissingBrief />
    </Card>
  );
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 96 },
  ready: {
    padding: 0,
    paddingRight: SPACE.sm,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.line}, ${shadows.card}`,
  },
  missing: { gap: SPACE.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingRight: 0,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1, gap: 2 },
}));
