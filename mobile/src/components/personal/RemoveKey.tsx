import { useState } from 'react';

import Trash from 'lucide-react-native/icons/trash';

import { t } from '@/i18n';
import { removeKey } from '@/services/personal/key/savedKey';
import { showToast } from '@/stores/toast';

import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

import type { ReactNode } from 'react';

export function RemoveKey({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  function remove(): void {
    setIsAsking(false);
    removeKey().catch(() =>
      showToast({ message: t('personal.key.errors.notRemoved'), tone: 'danger' })
    );
    onRemoved();
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Trash}
          tone="danger"
          label={t('personal.key.remove')}
          trailing={false}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      <Dialog
        visible={isAsking}
        icon={Trash}
        tone="danger"
        title={t('personal.key.removeTitle')}
        message={t('personal.key.removeMessage')}
        confirm={{ label: t('common.remove'), onPress: remove }}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
}
