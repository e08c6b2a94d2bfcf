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
import type { FailedCheck } from '@/services/personal/key/validateKey';
import type { UseFormReturn } from 'react-hook-form';

export interface KeyForm {
  form: UseFormReturn<SavedKey>;
  /** The last check, if it left the saved key as it was. */
  failedCheck: FailedCheck | undefined;
  validate(): Promise<void>;
  /** Forgets what was typed, which leaves the saved key and its service. */
  clear(): void;
}

function savedValues(): SavedKey {
  const { service } = useKeyState.getState();
  if (service?.isCustom) return { key: '', isCustom: true, url: service.url, model: service.model };
  return { key: '', isCustom: false, url: '', model: service?.isModelChosen ? service.model : '' };
}

/** `onChecked` hears whether the reader still has something to correct. */
export function useKeyForm(onChecked: (needsCorrection: boolean) => void): KeyForm {
  const [resolver] = useState(() => zodResolver(keyFormSchema(getServices().config.keyService)));
  const form = useForm({ resolver, defaultValues: savedValues() });
  const [failedCheck, setFailedCheck] = useState<FailedCheck>();

  function clear(): void {
    form.reset(savedValues());
    setFailedCheck(undefined);
  }

  function refuse(message: string): void {
    form.setError('key', { message });
    onChecked(true);
  }

  function report(check: FailedCheck): void {
    const { kind } = check.error;
    setFailedCheck(check);
    if (kind !== 'timeout' && kind !== 'unavailable') return;
    showToast({
      message: t(`personal.toasts.${kind}`),
      action: { label: t('common.retry'), onPress: validate },
    });
  }

  async function submit(values: SavedKey): Promise<void> {
    setFailedCheck(undefined);
    hideToast();
    const result = await validateKey(values);
    const { service, obstacle } = useKeyState.getState();
    switch (result.outcome) {
      case 'cancelled':
        return;
      case 'undecided':
      case 'not-taken':
        return report(result);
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
        if (result.outcome === 'valid') void refreshFeeds('retry');
        else if (!obstacle) showToast({ message: t('personal.toasts.quota') });
    }
  }

  function validate(): Promise<void> {
    return form.handleSubmit(submit)();
  }

  return { form, failedCheck, validate, clear };
}
