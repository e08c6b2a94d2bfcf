import { ActivityIndicator, View } from 'react-native';

import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { t } from '@/i18n';
import { refreshBriefs } from '@/services/briefs';
import { pause, play } from '@/services/player';
import { isAllMuted } from '@/services/player/audibleParts';
import { isRunning, usePlayback } from '@/stores/playback';
import { showToast } from '@/stores/toast';
import { RADIUS, themedStyles, useTheme } from '@/theme';
import { tapFeedback } from '@/utils/haptics';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

import type { PlaybackStatus } from '@/stores/playback';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

export const openMutes = (): void => router.navigate('/mutes');

export function togglePlayback(brief: Brief, status: PlaybackStatus): void {
  tapFeedback();
  if (isRunning(status)) return pause();
  if (isAllMuted(brief)) {
    const action = { label: t('player.allMuted.action'), onPress: openMutes };
    return showToast({ message: t('player.allMuted.message'), action });
  }
  // The audio may have failed because the server has replaced it.
  if (status === 'error') void refreshBriefs();
  play(brief);
}

export function PlayDisc({ status, size }: { status: PlaybackStatus; size: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onAction} />
      ) : (
        <Icon as={status === 'playing' ? Pause : Play} size={size * 0.42} tone="onAction" filled />
      )}
    </View>
  );
}

/** For the brief that is in the player. */
export function PlayButton({ brief, size }: { brief: Brief; size: number }): ReactNode {
  const styles = useStyles();
  const status = usePlayback((playback) => playback.status);
  return (
    <Touchable
      testID="player-toggle"
      label={t(isRunning(status) ? 'player.controls.pause' : 'player.controls.play')}
      aria-busy={status === 'loading'}
      onPress={() => togglePlayback(brief, status)}
      style={styles.button}
    >
      <PlayDisc status={status} size={size} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { borderRadius: RADIUS.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
