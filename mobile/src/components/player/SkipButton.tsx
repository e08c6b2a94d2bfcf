import { StyleSheet } from 'react-native';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { t } from '@/i18n';
import { skipBack, skipForward } from '@/services/player';
import { SKIP_SEC } from '@/services/player/deck';
import { RADIUS } from '@/theme';
import { tapFeedback } from '@/utils/haptics';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { ReactNode } from 'react';

const DIRECTIONS = {
  back: { icon: RotateCcw, skip: skipBack },
  forward: { icon: RotateCw, skip: skipForward },
};

export function SkipButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactNode {
  const { icon, skip } = DIRECTIONS[direction];
  return (
    <Touchable
      label={t(`player.controls.${direction}`, { seconds: SKIP_SEC })}
      onPress={() => {
        tapFeedback();
        skip();
      }}
      style={styles.button}
    >
      <Icon as={icon} size={32} />
      {/* Part of the icon, so it keeps the icon's size. */}
      <Text aria-hidden variant="tag" allowFontScaling={false} style={styles.figure}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  figure: { position: 'absolute', fontSize: 10, lineHeight: 12 },
});
