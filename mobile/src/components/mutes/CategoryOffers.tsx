import { StyleSheet, View } from 'react-native';

import { categoryNamedBy, splitKeywords } from '@evenbrief/core/filtering/keywords';
import Shapes from 'lucide-react-native/icons/shapes';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { mute } from '@/services/muting';
import { usePreferences } from '@/stores/preferences';
import { SPACE } from '@/theme';

import { Notice } from '../Notice';

import type { ReactNode } from 'react';

/** Offers each category that a typed or muted keyword names. The word alone hides little of it. */
export function CategoryOffers({ typed }: { typed: string }): ReactNode {
  const mutes = usePreferences((preferences) => preferences.mutes);
  const filter = useMuteFilter();
  const muted = mutes.filter(({ kind }) => kind === 'keyword').map(({ value }) => value);
  const named = [typed, ...muted]
    .flatMap(splitKeywords)
    .flatMap((each) => categoryNamedBy(each) ?? []);

  return [...new Set(named)]
    .filter((category) => !filter.mutesCategory(category))
    .map((category) => {
      const name = t(`categories.${category}`);
      return (
        <View key={category} style={styles.offer}>
          <Notice
            icon={Shapes}
            message={t('mutes.keywords.isCategory', { name })}
            action={{
              label: t('mutes.keywords.muteCategory', { name }),
              onPress: () => mute({ kind: 'category', value: category }),
            }}
          />
        </View>
      );
    });
}

const styles = StyleSheet.create({ offer: { marginTop: SPACE.md } });
