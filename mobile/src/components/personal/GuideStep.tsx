import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Text } from '../Text';

import type { ReactNode } from 'react';

interface GuideStepProps {
  number: number;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function GuideStep({ number, title, detail, children }: GuideStepProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.number}>
        <Text variant="label" tone="onAction" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </View>
      <View style={styles.words}>
        <Text heading variant="label">
          {title}
        </Text>
        {!!detail && (
          <Text variant="note" tone="secondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  number: {
    width: SPACE.xxxl,
    height: SPACE.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
  words: { flex: 1, gap: 2, paddingTop: SPACE.xs },
}));
