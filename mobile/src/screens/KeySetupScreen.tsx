import { useState } from 'react';

import { router } from 'expo-router';
import Cpu from 'lucide-react-native/icons/cpu';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';

import { Button } from '@/components/Button';
import { FailedCheckNotice } from '@/components/personal/FailedCheckNotice';
import { KeyGuide } from '@/components/personal/KeyGuide';
import { KeyStatusCard } from '@/components/personal/KeyStatusCard';
import { ModelPicker } from '@/components/personal/ModelPicker';
import { RemoveKey } from '@/components/personal/RemoveKey';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useKeyForm } from '@/hooks/useKeyForm';
import { useSavedKeyEnding } from '@/hooks/useSavedKeyEnding';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { hostOf } from '@/services/personal/key/keyForm';
import { modelInUse } from '@/services/personal/key/savedKey';
import { getServices } from '@/services/services';
import { useKeyState } from '@/stores/keyState';
import { useIsLoaded } from '@/stores/savedStore';
import { formatMoment } from '@/utils/formatTime';

import type { ReactNode } from 'react';

function KeySetup(): ReactNode {
  const { status, service, checkedAt, obstacle } = useKeyState();
  const { keyService } = getServices().config;
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { form, failedCheck, validate, clear } = useKeyForm(setIsEditing);
  const [isListing, setIsListing] = useState(false);
  const ending = useSavedKeyEnding();
  const keyWorks = status === 'valid' || status === 'quota';

  const listModels = (): void => setIsListing(true);
  const notice = failedCheck && (
    <FailedCheckNotice
      check={failedCheck}
      hasSavedKey={status !== 'none'}
      onListModels={listModels}
    />
  );

  function chooseModel(model: string): void {
    form.setValue('model', model);
    setIsListing(false);
    void validate();
  }

  /** The form may still hold a model that was tried and not taken. */
  function checkSavedKey(): void {
    clear();
    void validate();
  }

  function stopEditing(): void {
    clear();
    setIsEditing(false);
  }

  if (isListing) {
    return (
      <ModelPicker
        values={form.getValues()}
        current={service ? modelInUse(service) : undefined}
        onChoose={chooseModel}
        onCancel={() => setIsListing(false)}
      />
    );
  }

  return (
    <>
      <KeyStatusCard ending={ending} />
      {!failedCheck && obstacle && obstacle !== 'region' && (
        <Button label={t('personal.key.models.choose')} onPress={listModels} />
      )}
      {keyWorks && service && checkedAt && !isEditing ? (
        <>
          {notice}
          {!obstacle && (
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
          )}
          <RowGroup
            title={t('personal.key.saved')}
            footer={t('personal.key.goesTo', { host: hostOf(service.url) })}
          >
            <Row
              icon={Server}
              label={
                service.url === keyService.url && !service.isCustom
                  ? keyService.name
                  : t('personal.key.custom.own')
              }
              detail={hostOf(service.url)}
            />
            <Row
              icon={Cpu}
              label={t('personal.key.custom.model')}
              detail={modelInUse(service)}
              onPress={listModels}
            />
            <Row
              icon={RefreshCw}
              label={t('personal.key.checkAgain')}
              detail={t('personal.key.lastChecked', { time: formatMoment(checkedAt, today) })}
              trailing={false}
              onPress={checkSavedKey}
            />
            <Row
              icon={Pencil}
              label={t('personal.key.replace')}
              onPress={() => setIsEditing(true)}
            />
          </RowGroup>
        </>
      ) : (
        <KeyGuide form={form} validate={validate} notice={notice} onListModels={listModels} />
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
