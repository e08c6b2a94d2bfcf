import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { downloadAudio } from '@/services/briefs/downloads';
import { TOUCH_TARGET, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

import type { DownloadState } from '@/stores/briefs';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

interface DownloadControlProps {
  brief: Brief;
  state: DownloadState | undefined;
}

export function DownloadControl({ brief, state }: DownloadControlProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (!state || state === 'failed') {
    return (
      <IconButton
        icon={state ? RefreshCw : CircleArrowDown}
        label={t(state ? 'player.download.retry' : 'player.download.start')}
        variant="plain"
        tone="action"
        disabled={!isOnline}
        onPress={() => void downloadAudio(brief)}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t(`player.download.${state}`)} style={styles.mark}>
      {state === 'saved' ? (
        <Icon as={CircleCheck} size={22} tone="secondary" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
