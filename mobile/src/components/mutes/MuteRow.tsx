import EyeOff from 'lucide-react-native/icons/eye-off';

import { t } from '@/i18n';
import { mute, muteName, unmute } from '@/services/muting';

import { Button } from '../Button';
import { Row } from '../Row';

import type { MuteRule } from '@evenbrief/core/contract/profile';
import type { ReactNode } from 'react';

export function MuteRow({ rule, muted }: { rule: MuteRule; muted: boolean }): ReactNode {
  const name = muteName(rule);
  return (
    <Row
      icon={muted ? EyeOff : undefined}
      tone={muted ? 'secondary' : undefined}
      label={name}
      testID="mute-row"
      trailing={
        <Button
          compact
          variant="plain"
          label={t(muted ? 'mutes.unmute' : 'mutes.mute')}
          spokenLabel={t(muted ? 'mutes.unmuteNamed' : 'mutes.muteNamed', { name })}
          onPress={() => (muted ? unmute : mute)(rule)}
        />
      }
    />
  );
}
