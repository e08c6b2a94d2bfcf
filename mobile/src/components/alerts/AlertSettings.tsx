import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hash from 'lucide-react-native/icons/hash';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { t } from '@/i18n';
import { noteChannelFailure, turnAlertsOff, turnAlertsOn } from '@/services/alerts';
import { getServices } from '@/services/services';
import { useAlertState } from '@/stores/alertState';
import { useFollows } from '@/stores/follows';
import { updatePreferences, usePreferences } from '@/stores/preferences';

import type { ReactNode } from 'react';

export function AlertSettings(): ReactNode {
  const alertsOn = usePreferences((preferences) => preferences.alertsOn);
  const onlyMyTopics = usePreferences((preferences) => preferences.onlyMyTopics);
  const hasTopics = useFollows((follows) => follows.topics.length > 0);
  const isPermissionDenied = useAlertState((state) => state.isPermissionDenied);

  return (
    <RowGroup title={t('alerts.title')} footer={t('alerts.timing')}>
      <SwitchRow
        icon={Bell}
        label={t('alerts.switch')}
        detail={t('alerts.switchDetail')}
        value={alertsOn}
        onChange={(isOn) =>
          isOn ? void turnAlertsOn().catch(noteChannelFailure) : turnAlertsOff()
        }
        testID="alerts-switch"
      />
      {isPermissionDenied && (
        <Row
          icon={BellOff}
          tone="warning"
          label={t('alerts.denied')}
          detail={t('alerts.deniedDetail')}
          onPress={() => void getServices().system.openSettings()}
        />
      )}
      {alertsOn && (
        <SwitchRow
          icon={Hash}
          label={t('alerts.onlyMyTopics')}
          detail={t(hasTopics ? 'alerts.onlyMyTopicsDetail' : 'alerts.noTopicsDetail')}
          value={onlyMyTopics}
          onChange={(isOn) => updatePreferences({ onlyMyTopics: isOn })}
        />
      )}
    </RowGroup>
  );
}
