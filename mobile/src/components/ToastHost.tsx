import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { useDockClearance, useMiniPlayerClearance } from '@/stores/dock';
import { useSettingsSheet } from '@/stores/settingsSheet';
import { hideToast, useToast } from '@/stores/toast';
import { COLUMN, NATIVE_DRIVER, RADIUS, SPACE, ThemeContext, themedStyles, THEMES } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

import type { Toast } from '@/stores/toast';
import type { ReactNode } from 'react';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;
const FADE_MS = 200;
const SCREENS_WITH_PLAYER = ['/', '/player'];

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { message, action, tone } = toast;
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, ...NATIVE_DRIVER }).start();
  }, [opacity]);

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View role="status" testID="toast" style={[styles.card, { opacity }]}>
      {tone && <Icon as={CircleAlert} tone={tone} />}
      <View style={styles.words}>
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="plain"
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
      <IconButton
        icon={X}
        variant="plain"
        tone="secondary"
        label={t('common.dismissMessage')}
        onPress={hideToast}
      />
    </Animated.View>
  );
}

/** Shows the current toast over every screen, clear of the player bar and the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  const bottom = useMiniPlayerClearance();
  const dockClearance = useDockClearance();
  const isSheetOpen = useSettingsSheet((sheet) => sheet.isOpen);
  const hasPlayer = SCREENS_WITH_PLAYER.includes(usePathname()) && !isSheetOpen;
  const marginBottom = hasPlayer ? dockClearance : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.slot, { marginBottom }]}>
        {/* Navy in both themes, so that it stands out from white cards. */}
        <ThemeContext value={THEMES.dark}>{toast && <ToastCard toast={toast} />}</ThemeContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slot: { ...COLUMN, padding: SPACE.md, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexBasis: 160, padding: SPACE.sm },
  action: { paddingHorizontal: SPACE.sm },
}));
