import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { useDownloads } from '@/stores/briefs';
import { usePlayback } from '@/stores/playback';
import { SPACE } from '@/theme';

import { Button } from '../Button';
import { Text } from '../Text';
import { togglePlayback } from './PlayButton';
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

/** The scrubber, or in its place the reason that the brief stopped. */
export function ScrubberOrError({ brief }: { brief: Brief }): ReactNode {
  const hasFailed = usePlayback((playback) => playback.status === 'error');
  return hasFailed ? <PlaybackError brief={brief} /> : <Scrubber brief={brief} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  message: { flex: 1 },
});
