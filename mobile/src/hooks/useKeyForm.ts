import { useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { t } from '@/i18n';
import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { hostOf, keyFormSchema } from '@/services/personal/key/keyForm';
import { validateKey } from '@/services/personal/key/validateKey';
import { getServices } from '@/services/services';
import { useKeyState } from '@/stores/keyState';
import { hideToast, showToast } from '@/stores/toast';

import type { SavedKey } from '@/services/personal/key/savedKey';
import type { ModelError } from '@evenbrief/core/model/modelClient';
import type { UseFormReturn } from 'react-hook-form';

export interface KeyForm {
  form: UseFormReturn<SavedKey>;
  /** Why the last check gave no verdict. */
  problem: string | undefined;
  validate(): Promise<void>;
  /** Forgets what was typed, which leaves the saved key and its service. */
  clear(): void;
}

function savedValues(): SavedKey {
  const { service } = useKeyState.getState();
  return { key: '', ...(service?.isCustom ? service : { isCustom: false, url: '', model: '' }) };
}

/** `onChecked` hears whether the reader still has something to correct. */
export function useKeyForm(onChecked: (needsCorrection: boolean) => void): KeyForm {
  const [resolver] = useState(() => zodResolver(keyFormSchema(getServices().config.keyService)));
  const form = useForm({ resolver, defaultValues: savedValues() });
  const [problem, setProblem] = useState<string>();

  function clear(): void {
    form.reset(savedValues());
    setProblem(undefined);
  }

  function refuse(message: string): void {
    form.setError('key', { message });
    onChecked(true);
  }

  function offerRetry({ kind, message }: ModelError): void {
    setProblem(message);
    if (kind !== 'timeout' && kind !== 'unavailable') return;
    showToast({
      message: t(`personal.toasts.${kind}`),
      action: { label: t('common.retry'), onPress: validate },
    });
  }

  async function submit(values: SavedKey): Promise<void> {
    setProblem(undefined);
    hideToast();
    const result = await validateKey(values);
    const { service } = useKeyState.getState();
    switch (result.outcome) {
      case 'cancelled':
        return;
      case 'undecided':
        return offerRetry(result.error);
      case 'invalid':
        return refuse(t('personal.key.errors.refused'));
      case 'not-saved':
        return refuse(t('personal.key.errors.notSaved'));
      case 'none':
        return refuse(
          service && service.url !== values.url
            ? t('personal.key.errors.otherAddress', { host: hostOf(service.url) })
            : t('personal.key.errors.missing')
        );
      default:
        clear();
        onChecked(false);
        if (result.outcome === 'quota') showToast({ message: t('personal.toasts.quota') });
        else void refreshFeeds('retry');
    }
  }

  function validate(): Promise<void> {
    return form.handleSubmit(submit)();
  }

  return { form, problem, validate, clear };
}
