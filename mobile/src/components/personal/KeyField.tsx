import { useState } from 'react';

import { getStringAsync } from 'expo-clipboard';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { useKeyState } from '@/stores/keyState';

import { Button } from '../Button';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';

import type { KeyForm } from '@/hooks/useKeyForm';
import type { ReactNode } from 'react';

interface KeyFieldProps extends Pick<KeyForm, 'form' | 'validate'> {
  labelHidden: boolean;
}

export function KeyField({ form, validate, labelHidden }: KeyFieldProps): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const typed = useWatch({ control: form.control, name: 'key' });
  const hasSavedKey = useKeyState(({ status }) => status !== 'none');

  async function paste(): Promise<void> {
    // A reader who declines the system's paste prompt has, for us, an empty clipboard.
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) form.setValue('key', copied.trim(), { shouldValidate: true });
    else form.setError('key', { message: t('personal.key.errors.nothingToPaste') });
  }

  return (
    <FormField
      control={form.control}
      name="key"
      labelHidden={labelHidden}
      label={t('personal.key.field')}
      placeholder={t('personal.key.placeholder')}
      hint={hasSavedKey ? t('personal.key.keepSaved') : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      enterKeyHint="go"
      onSubmitEditing={validate}
      trailing={
        typed ? (
          <IconButton
            icon={isShown ? EyeOff : Eye}
            variant="plain"
            tone="secondary"
            label={t(isShown ? 'personal.key.hide' : 'personal.key.show')}
            onPress={() => setIsShown(!isShown)}
          />
        ) : (
          <Button compact variant="plain" label={t('personal.key.paste')} onPress={paste} />
        )
      }
    />
  );
}
