import { View } from 'react-native';

import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { SPACE, themedStyles } from '@/theme';

import { Button } from '../Button';

import type { Arrivals } from '@/hooks/timeline/useArrivals';
import type { ReactNode } from 'react';

interface ArrivalsButtonProps {
  arrivals: Arrivals;
  onPress: () => void;
}

/** Floats over the list while new stories wait to be let in. */
export function ArrivalsButton({
  arrivals: { added, updated },
  onPress,
}: ArrivalsButtonProps): ReactNode {
  const styles = useStyles();
  const label = t(added > 0 ? 'timeline.arrivals' : 'timeline.updates', {
    count: added || updated,
  });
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
