import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { isAllMuted } from '@/services/player/audibleParts';
import { useDownloads } from '@/stores/briefs';
import { usePlayback } from '@/stores/playback';
import { SPACE } from '@/theme';

import { Button } from '../Button';
import { Text } from '../Text';
import { openMutes, togglePlayback } from './PlayButton';
import { Scrubber } from './Scrubber';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function PlaybackError({ brief }: { brief: Brief }): ReactNode {
  const isSaved = useDownloads((downloads) => downloads[brief.id] === 'saved');
  const message = t(useIsOnline() || isSaved ? 'player.error.failed' : 'player.error.offline');
  useAnnouncement(message);
  return (
    <View testID="player-error" style={styles.row}>
      <Text role="alert" variant="meta" tone="danger" style={styles.message}>
        {message}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('common.retry')}
        onPress={() => togglePlayback(brief, 'error')}
      />
    </View>
  );
}

function AllMuted(): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="meta" tone="secondary" style={styles.message}>
        {t('player.allMuted.title')}
      </Text>
      <Button compact variant="plain" label={t('player.allMuted.action')} onPress={openMutes} />
    </View>
  );
}

interface TroubleProps {
  brief: Brief;
  /** Shown when nothing is wrong. */
  children?: ReactNode;
}

/** Why the brief cannot be heard, if it cannot. */
export function PlaybackTrouble({ brief, children }: TroubleProps): ReactNode {
  const hasFailed = usePlayback((playback) => playback.status === 'error');
  if (isAllMuted(brief, useMuteFilter())) return <AllMuted />;
  return hasFailed ? <PlaybackError brief={brief} /> : children;
}

export function ScrubberOrError({ brief }: { brief: Brief }): ReactNode {
  return (
    <PlaybackTrouble brief={brief}>
      <Scrubber brief={brief} />
    </PlaybackTrouble>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  message: { flex: 1 },
});
