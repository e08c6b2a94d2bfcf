import { StyleSheet } from 'react-native';

import ExternalLink from 'lucide-react-native/icons/external-link';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { hostOf } from '@/services/personal/key/keyForm';
import { getServices } from '@/services/services';
import { useIsCheckingKey } from '@/stores/keyState';
import { showToast } from '@/stores/toast';
import { SPACE } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { Section } from '../Section';
import { GuideStep } from './GuideStep';
import { KeyField } from './KeyField';

import type { KeyForm } from '@/hooks/useKeyForm';
import type { ReactNode } from 'react';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'next' } as const;

interface KeyGuideProps extends Pick<KeyForm, 'form' | 'validate'> {
  /** Shown beside the Validate button. */
  notice: ReactNode;
  onListModels(): void;
}

/** The three steps to a working key, at the app's service or at one of the reader's own. */
export function KeyGuide({ form, validate, notice, onListModels }: KeyGuideProps): ReactNode {
  const { config, system } = getServices();
  const { name, keyPage, url } = config.keyService;
  const isCustom = useWatch({ control: form.control, name: 'isCustom' });
  const isChecking = useIsCheckingKey();

  function openKeyPage(): void {
    system
      .openPage(keyPage)
      .catch(() => showToast({ message: t('personal.key.errors.noBrowser'), tone: 'danger' }));
  }

  function switchService(): void {
    form.setValue('isCustom', !isCustom);
    form.setValue('model', '');
    form.clearErrors();
  }

  return (
    <Section
      footer={t('personal.key.goesTo', {
        host: isCustom ? t('personal.key.theAddressAbove') : hostOf(url),
      })}
    >
      <Card style={styles.card}>
        <GuideStep
          number={1}
          title={t('personal.key.steps.open', {
            service: isCustom ? t('personal.key.steps.yourService') : name,
          })}
          detail={t(
            isCustom ? 'personal.key.steps.openOwnDetail' : 'personal.key.steps.openDetail'
          )}
        >
          {!isCustom && (
            <Button
              compact
              variant="outline"
              icon={ExternalLink}
              label={t('personal.key.steps.openButton')}
              onPress={openKeyPage}
              style={styles.open}
            />
          )}
        </GuideStep>
        <GuideStep
          number={2}
          title={t('personal.key.steps.create')}
          detail={t('personal.key.steps.createDetail')}
        />
        <GuideStep
          number={3}
          title={t(isCustom ? 'personal.key.steps.pasteOwn' : 'personal.key.steps.paste')}
        />
        {isCustom && (
          <>
            <FormField
              {...AS_TYPED}
              control={form.control}
              name="url"
              inputMode="url"
              label={t('personal.key.custom.address')}
              hint={t('personal.key.custom.addressHint')}
              onSubmitEditing={() => form.setFocus('model')}
            />
            <FormField
              {...AS_TYPED}
              control={form.control}
              name="model"
              label={t('personal.key.custom.model')}
              hint={t('personal.key.custom.modelHint')}
              onSubmitEditing={() => form.setFocus('key')}
              trailing={
                <Button
                  compact
                  variant="plain"
                  label={t('personal.key.models.list')}
                  onPress={onListModels}
                />
              }
            />
          </>
        )}
        <KeyField form={form} validate={validate} labelHidden={!isCustom} />
        {notice}
        <Button label={t('personal.key.validate')} busy={isChecking} onPress={validate} />
        <Button
          compact
          variant="plain"
          label={
            isCustom
              ? t('personal.key.custom.useStandard', { service: name })
              : t('personal.key.custom.useAnother')
          }
          disabled={isChecking}
          onPress={switchService}
          style={styles.switch}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  open: { alignSelf: 'flex-start', marginTop: SPACE.sm },
  switch: { marginVertical: -SPACE.sm },
});
