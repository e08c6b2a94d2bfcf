import { useState } from 'react';

import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { KeyGuide } from '@/components/personal/KeyGuide';
import { KeyStatusCard } from '@/components/personal/KeyStatusCard';
import { RemoveKey } from '@/components/personal/RemoveKey';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useKeyForm } from '@/hooks/useKeyForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { hostOf } from '@/services/personal/key/keyForm';
import { getServices } from '@/services/services';
import { useKeyState } from '@/stores/keyState';
import { useIsLoaded } from '@/stores/savedStore';
import { formatMoment } from '@/utils/formatTime';

import type { ReactNode } from 'react';

function KeySetup(): ReactNode {
  const { status, service, checkedAt } = useKeyState();
  const { keyService } = getServices().config;
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { form, problem, validate, clear } = useKeyForm(setIsEditing);
  const keyWorks = status === 'valid' || status === 'quota';

  const notice = !!problem && (
    <Notice
      icon={CircleAlert}
      tone="warning"
      title={t('personal.key.errors.undecided')}
      message={problem}
    />
  );

  function stopEditing(): void {
    clear();
    setIsEditing(false);
  }

  return (
    <>
      <KeyStatusCard />
      {keyWorks && service && checkedAt && !isEditing ? (
        <>
          {notice}
          <RowGroup title={t('personal.key.next')}>
            <Row
              icon={MapPin}
              label={t('personal.cities.emptyAction')}
              onPress={() => router.dismissTo('/cities')}
            />
            <Row
              icon={Hash}
              label={t('personal.topics.emptyAction')}
              onPress={() => router.dismissTo('/topics')}
            />
          </RowGroup>
          <RowGroup
            title={t('personal.key.saved')}
            footer={t('personal.key.goesTo', { host: hostOf(service.url) })}
          >
            <Row
              icon={Server}
              label={
                service.url === keyService.url && !service.isCustom
                  ? keyService.name
                  : service.model
              }
              detail={hostOf(service.url)}
            />
            <Row
              icon={RefreshCw}
              label={t('personal.key.checkAgain')}
              detail={t('personal.key.lastChecked', { time: formatMoment(checkedAt, today) })}
              trailing={false}
              onPress={validate}
            />
            <Row
              icon={Pencil}
              label={t('personal.key.replace')}
              onPress={() => setIsEditing(true)}
            />
          </RowGroup>
        </>
      ) : (
        <KeyGuide form={form} validate={validate} notice={notice} />
      )}
      {keyWorks && isEditing && (
        <Button variant="outline" label={t('personal.key.keep')} onPress={stopEditing} />
      )}
      {status !== 'none' && <RemoveKey onRemoved={stopEditing} />}
    </>
  );
}

export function KeySetupScreen(): ReactNode {
  return (
    <Screen title={t('personal.key.title')} testID="key-setup">
      {useIsLoaded(useKeyState) && <KeySetup />}
    </Screen>
  );
}
