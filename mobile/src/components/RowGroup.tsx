import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, themedStyles } from '@/theme';

import { Card } from './Card';
import { Section } from './Section';

import type { SectionProps } from './Section';
import type { ReactNode } from 'react';

/** Joins rows into one card, with a hairline between each two. */
export function RowGroup({ children, ...section }: SectionProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...section}>
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

/** Gives a control that is not a row the same margins inside a group. */
export function RowInset({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().inset}>{children}</View>;
}

export function RowDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  inset: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.lg, backgroundColor: colors.line },
}));
