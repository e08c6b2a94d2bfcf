import { tidyText } from '@evenbrief/core/contract/fields';
import { useForm } from 'react-hook-form';

import { t } from '@/i18n';
import { mute } from '@/services/muting';

import { Button } from '../Button';
import { FormField } from '../FormField';

import type { ReactNode } from 'react';

export function KeywordForm(): ReactNode {
  const { control, handleSubmit, setError, resetField } = useForm({
    defaultValues: { keyword: '' },
  });

  // The rules for a mute live with the store, so its refusal becomes the field's error.
  const submit = handleSubmit(({ keyword }) => {
    const rule = { kind: 'keyword', value: tidyText(keyword) } as const;
    if (mute(rule, (message) => setError('keyword', { message }))) resetField('keyword');
  });

  return (
    <FormField
      control={control}
      name="keyword"
      label={t('mutes.keywords.label')}
      placeholder={t('mutes.keywords.placeholder')}
      hint={t('mutes.keywords.hint')}
      autoCapitalize="none"
      enterKeyHint="done"
      onSubmitEditing={() => void submit()}
      trailing={
        <Button
          compact
          variant="plain"
          label={t('mutes.mute')}
          spokenLabel={t('mutes.keywords.submit')}
          onPress={submit}
        />
      }
    />
  );
}
