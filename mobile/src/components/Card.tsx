import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Touchable } from './Touchable';

import type { TouchableProps } from './Touchable';
import type { ReactNode } from 'react';

type CardProps = Pick<
  TouchableProps,
  'onPress' | 'label' | 'hint' | 'role' | 'expanded' | 'style' | 'testID' | 'children'
>;

export function Card({ style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  if (props.onPress) return <Touchable feedback="fade" style={[styles.card, style]} {...props} />;
  return (
    <View style={[styles.card, style]} testID={props.testID}>
      {props.children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
