import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { useMiniPlayerClearance } from '@/stores/dock';
import { COLUMN, MAX_TITLE_SCALE, SPACE, themedStyles } from '@/theme';
import { goBack } from '@/utils/goBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

import type { ReactNode } from 'react';

interface ScreenPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Padding that lets a list's last row scroll clear of the home bar and the mini player. */
export function useScreenPadding(): ScreenPadding {
  const bottom = useMiniPlayerClearance();
  return { paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.xxl };
}

interface ScreenProps {
  title?: string;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Turn off for a screen that brings its own list. */
  scroll?: boolean;
  testID?: string;
  children: ReactNode;
}

/** The frame of every screen that stacks over the Timeline. */
export function Screen({
  title,
  actions,
  scroll = true,
  testID,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const padding = useScreenPadding();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // On iOS, padding would make room but leave the focused field where the keyboard hides it.
      enabled={!scroll || Platform.OS !== 'ios'}
      testID={testID}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} testID="back" />
        <View style={styles.title}>
          {!!title && (
            <Text heading variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {scroll ? (
        <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
          <View style={[styles.content, padding]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  title: { flex: 1 },
  content: { ...COLUMN, gap: SPACE.lg },
  fixed: { ...COLUMN, flex: 1 },
}));
