import { Modal, ScrollView, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { StatusTone } from '@/theme';
import type { ReactNode } from 'react';

interface DialogProps {
  visible: boolean;
  icon: IconShape;
  tone?: StatusTone;
  title: string;
  message: string;
  confirm: Action;
  /** The other choice, where it is more than Cancel. */
  cancel?: Action;
  /** Called for a tap outside and for the system's back gesture. */
  onDismiss: () => void;
}

export function Dialog({
  visible,
  icon,
  tone,
  title,
  message,
  confirm,
  onDismiss,
  cancel = { label: t('common.cancel'), onPress: onDismiss },
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onDismiss}
    >
      <Backdrop onPress={onDismiss} />
      <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
        <View onAccessibilityEscape={onDismiss} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.head}>
              <IconDisc icon={icon} size={64} tone={tone} />
              <Text heading variant="title" centered>
                {title}
              </Text>
            </View>
            <Text tone="secondary" centered>
              {message}
            </Text>
          </ScrollView>
          {/* Outside the scroller, so that large text cannot push them out of sight. */}
          <View style={styles.buttons}>
            <Button {...cancel} variant="outline" style={styles.button} />
            <Button
              {...confirm}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: SPACE.lg, padding: SPACE.xl, paddingBottom: SPACE.md },
  head: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACE.md,
    padding: SPACE.xl,
    paddingTop: SPACE.sm,
  },
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
}));
