import { View } from 'react-native';

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';

import { t } from '@/i18n';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { openSettings } from '@/stores/settingsSheet';
import { RADIUS, SPACE, themedStyles } from '@/theme';

import { IconButton } from '../IconButton';
import { RowWords } from '../Row';
import { Touchable } from '../Touchable';

import type { ReactNode } from 'react';

function dismiss(): void {
  updatePreferences({ bannerDismissed: true });
}

function accept(): void {
  openSettings();
  dismiss();
}

/** Offered once: taking it up ends it just as dismissing it does. */
export function PersonalizeBanner(): ReactNode {
  const styles = useStyles();
  if (usePreferences((preferences) => preferences.bannerDismissed)) return null;

  const title = t('settings.banner.title');
  const message = t('settings.banner.message');
  return (
    <View testID="personalize-banner" style={styles.banner}>
      <Touchable feedback="fade" onPress={accept} style={styles.offer}>
        <RowWords icon={SlidersHorizontal} label={title} detail={message} />
      </Touchable>
      <IconButton
        icon={X}
        variant="plain"
        tone="secondary"
        label={t('settings.banner.dismiss')}
        onPress={dismiss}
        goesAway
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  offer: { flex: 1, flexDirection: 'row' },
}));
