import { StyleSheet, View } from 'react-native';

import Headphones from 'lucide-react-native/icons/headphones';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { useBriefListCheck } from '@/stores/briefs';
import { SPACE } from '@/theme';

import { IconDisc } from '../IconDisc';
import { SkeletonBar } from '../Skeleton';
import { Text } from '../Text';

import type { ReactNode } from 'react';

/** Says why today has no brief yet. The list is asked for again by itself. */
export function MissingBrief(): ReactNode {
  const check = useBriefListCheck();
  const reason = useIsOnline() ? check : 'offline';
  return (
    <>
      <IconDisc icon={Headphones} size={40} />
      <View style={styles.words}>
        {reason === 'pending' ? (
          <>
            <SkeletonBar width="35%" />
            <SkeletonBar width="70%" />
          </>
        ) : (
          <Text variant="label" tone="secondary">
            {t(`player.missing.${reason}`)}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: SPACE.sm } });
