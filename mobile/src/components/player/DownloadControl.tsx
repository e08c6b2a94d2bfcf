import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CloudCheck from 'lucide-react-native/icons/cloud-check';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { downloadAudio } from '@/services/briefs/downloads';
import { TOUCH_TARGET, useTheme } from '@/theme';

import { Button } from '../Button';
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
  const button = {
    variant: 'plain',
    disabled: !useIsOnline(),
    onPress: () => void downloadAudio(brief),
  } as const;

  if (!state) {
    return (
      <IconButton
        {...button}
        icon={CircleArrowDown}
        tone="action"
        label={t('player.download.start')}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Button
        {...button}
        compact
        label={t('common.retry')}
        spokenLabel={t('player.download.retry')}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t(`player.download.${state}`)} style={styles.mark}>
      {state === 'saved' ? (
        <Icon as={CloudCheck} size={22} tone="secondary" />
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
