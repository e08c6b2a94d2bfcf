import { View } from 'react-native';

import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { SPACE, themedStyles } from '@/theme';

import { Button } from '../Button';

import type { ReactNode } from 'react';

interface ArrivalsButtonProps {
  count: number;
  onPress: () => void;
}

/** Floats over the list while new stories wait to be let in. */
export function ArrivalsButton({ count, onPress }: ArrivalsButtonProps): ReactNode {
  const styles = useStyles();
  const label = t('timeline.arrivals', { count });
  useAnnouncement(label);
  return (
    <View style={styles.layer}>
      <Button
        compact
        icon={ArrowUp}
        label={label}
        onPress={onPress}
        style={styles.button}
        testID="arrivals"
      />
    </View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  layer: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { boxShadow: shadows.floating },
}));
