import { View } from 'react-native';

import ExternalLink from 'lucide-react-native/icons/external-link';

import { t } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { markSharedWords } from '@/utils/storyText';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { ReactNode } from 'react';

interface PassageProps {
  quotes: string[];
  fact: string;
  publisher: string;
  onOpen: () => void;
}

/** A source's own words, with those that the fact uses highlighted. */
export function Passage({ quotes, fact, publisher, onOpen }: PassageProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="passage" style={styles.passage}>
      {quotes.map((quote, position) => (
        <Text key={quote} selectable style={position > 0 && styles.further}>
          “
          {markSharedWords(quote, fact).map(({ text, isShared }, index) => (
            <Text key={index} style={isShared && styles.shared}>
              {text}
            </Text>
          ))}
          ”
        </Text>
      ))}
      <Touchable
        role="link"
        label={t('story.facts.readAt', { publisher })}
        onPress={onOpen}
        style={styles.link}
      >
        <Text variant="label" tone="action" style={styles.publisher}>
          {publisher}
        </Text>
        <Icon as={ExternalLink} size={14} tone="action" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  passage: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.field,
  },
  further: { marginTop: SPACE.sm },
  shared: { backgroundColor: colors.tint },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  publisher: { flexShrink: 1 },
}));
