import { useCallback, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { useScreenPadding } from './Screen';
import { Text } from './Text';

import type { ReactNode } from 'react';

const SNAP_POINTS = ['100%'];
/** Keeps a strip of the screen in view above the sheet, even where there is no status bar. */
const LEAST_TOP_GAP = 48;
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  closeLabel: string;
  /** Called once the sheet has slid away. */
  onClosed: () => void;
  testID?: string;
  children: ReactNode;
}

/**
 * Slides up over its screen when mounted. It belongs to that screen, so another screen can stack
 * over it, and going back finds it as it was left.
 */
export function Sheet({ title, closeLabel, onClosed, testID, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const padding = useScreenPadding();
  const sheet = useRef<BottomSheet>(null);
  const close = useCallback(() => sheet.current?.close(), []);
  // Runs from -1 when closed to 0 when open.
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => back.remove();
    }, [close])
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Backdrop onPress={close} />
      </Animated.View>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        testID={testID}
        style={styles.column}
      >
        {/* The library's own parts call themselves sliders, and hide their children from VoiceOver. */}
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          snapPoints={SNAP_POINTS}
          topInset={Math.max(top + SPACE.md, LEAST_TOP_GAP)}
          animatedIndex={index}
          animationConfigs={SLIDE}
          enableDynamicSizing={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          onClose={onClosed}
        >
          <View style={styles.panel}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text heading variant="headline" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={closeLabel} onPress={close} />
            </View>
            <BottomSheetScrollView>
              <View style={[styles.content, padding]}>{children}</View>
            </BottomSheetScrollView>
          </View>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { ...COLUMN, flex: 1, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACE.xl },
}));
