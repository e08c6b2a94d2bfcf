import { useForm, useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { muteKeywords } from '@/services/muting';

import { Button } from '../Button';
import { FormField } from '../FormField';
import { CategoryOffers } from './CategoryOffers';

import type { ReactNode } from 'react';

export function KeywordForm(): ReactNode {
  const { control, handleSubmit, setError, setValue, resetField } = useForm({
    defaultValues: { keyword: '' },
  });
  const typed = useWatch({ control, name: 'keyword' });

  // The rules for a mute live with the store, so its refusal becomes the field's error.
  const submit = handleSubmit(({ keyword }) => {
    const refusal = muteKeywords(keyword);
    if (!refusal) return resetField('keyword');
    setValue('keyword', refusal.left);
    setError('keyword', { message: refusal.reason });
  });

  return (
    <>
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
      <CategoryOffers typed={typed} />
    </>
  );
}
