import { useState } from 'react';

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useModelList } from '@/hooks/useModelList';
import { t } from '@/i18n';
import { hostOf } from '@/services/personal/key/keyForm';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { Skeleton, SkeletonCard } from '../Skeleton';

import type { SavedKey } from '@/services/personal/key/savedKey';
import type { ReactNode } from 'react';

/** A gateway lists hundreds. */
const MOST_SHOWN = 30;

interface ModelPickerProps {
  values: SavedKey;
  current: string | undefined;
  onChoose(model: string): void;
  onCancel(): void;
}

/** The service's own list of models, as it stands today. */
export function ModelPicker({ values, current, onChoose, onCancel }: ModelPickerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const { data, error, isPending, refetch } = useModelList(values);
  const words = typed.toLowerCase().split(' ');
  const names = (data?.names ?? []).filter((name) =>
    words.every((word) => name.toLowerCase().includes(word))
  );

  return (
    <>
      <SearchField
        label={t('personal.key.models.search')}
        placeholder={t('personal.key.models.search')}
        hint={t('personal.key.models.advice')}
        value={typed}
        onChangeText={setTyped}
      />
      {isPending && (
        <Skeleton>
          <SkeletonCard />
        </Skeleton>
      )}
      {error && (
        <Notice
          icon={CircleAlert}
          tone="warning"
          title={t('personal.key.models.failed')}
          message={error.message}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {data && (
        <RowGroup
          title={t('personal.key.models.title', { host: hostOf(data.url) })}
          footer={
            names.length > MOST_SHOWN
              ? t('personal.key.models.more', { shown: MOST_SHOWN, total: names.length })
              : undefined
          }
        >
          {names.length === 0 && <Row label={t('personal.key.models.noMatch')} />}
          {names.slice(0, MOST_SHOWN).map((name) => (
            <Row
              key={name}
              role="radio"
              checked={name === current}
              label={name}
              trailing={name === current && <Icon as={Check} tone="action" />}
              onPress={() => onChoose(name)}
            />
          ))}
        </RowGroup>
      )}
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
