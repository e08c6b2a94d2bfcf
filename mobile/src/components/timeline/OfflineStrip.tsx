import { View } from 'react-native';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { useDockClearance } from '@/stores/dock';
import { COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { ReactNode } from 'react';

/** Sits below the list, so that a connection that comes and goes moves no row. */
export function OfflineStrip(): ReactNode {
  const styles = useStyles();
  const paddingBottom = useDockClearance() + SPACE.sm;
  useAnnouncement(t('timeline.offline.title'));

  return (
    <View accessible role="status" testID="offline-strip" style={[styles.strip, { paddingBottom }]}>
      <Icon as={WifiOff} size={16} tone="warning" />
      <Text variant="label" tone="warning">
        {t('timeline.offline.title')}
      </Text>
      <Text variant="meta" centered>
        {t('timeline.offline.message')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    padding: SPACE.sm,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.warningTint,
  },
}));
