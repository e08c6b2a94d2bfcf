import Headphones from 'lucide-react-native/icons/headphones';

import { EmptyState } from '@/components/EmptyState';
import { PlayerControls } from '@/components/player/PlayerControls';
import { Transcript } from '@/components/player/Transcript';
import { Screen } from '@/components/Screen';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { audibleParts } from '@/services/player/audibleParts';
import { usePlayback } from '@/stores/playback';
import { goBack } from '@/utils/goBack';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function FullPlayer({ brief }: { brief: Brief }): ReactNode {
  const { chapters } = audibleParts(brief, useMuteFilter());
  return (
    <>
      <Transcript brief={brief} />
      <PlayerControls brief={brief} chapters={chapters} />
    </>
  );
}

export function PlayerScreen(): ReactNode {
  const brief = usePlayback((playback) => playback.brief);
  return (
    <Screen testID="player-screen" title={t('player.title')} scroll={!brief}>
      {brief ? (
        <FullPlayer brief={brief} />
      ) : (
        <EmptyState
          icon={Headphones}
          title={t('player.empty.title')}
          message={t('player.empty.message')}
          action={{ label: t('player.empty.action'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
