import { LIMITS } from '@evenbrief/core/contract/limits';
import { topicLabelSchema } from '@evenbrief/core/contract/profile';
import { splitKeywords } from '@evenbrief/core/filtering/keywords';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { t } from '@/i18n';
import { addTopics } from '@/stores/follows';

import { FormField } from '../FormField';
import { IconButton } from '../IconButton';

import type { ReactNode } from 'react';

const labelSchema = topicLabelSchema.regex(/[\p{L}\p{N}]/u, t('personal.topics.noWords'));

const resolver = zodResolver(
  z.object({
    label: z.string().superRefine((typed, context) => {
      const labels = splitKeywords(typed);
      const [issue] = (labels.length > 0 ? labels : [typed]).flatMap(
        (label) => labelSchema.safeParse(label, { error: lengthMessage }).error?.issues ?? []
      );
      if (issue) context.addIssue(issue.message);
    }),
  })
);

function lengthMessage(): string {
  return t('personal.topics.length', { min: LIMITS.topicMinLength, max: LIMITS.topicMaxLength });
}

export function TopicForm(): ReactNode {
  const { control, handleSubmit, setError, reset } = useForm({
    resolver,
    defaultValues: { label: '' },
  });

  async function submit(): Promise<void> {
    let wasAdded = false;
    await handleSubmit(({ label }) => {
      const result = addTopics(splitKeywords(label).map((each) => labelSchema.parse(each)));
      if (result === 'added') wasAdded = true;
      else
        setError('label', {
          message:
            result === 'limit'
              ? t('personal.topics.limit', { limit: LIMITS.topics })
              : t('personal.topics.duplicate'),
        });
    })();
    // After the submission, or the form would object to the next topic's first letter.
    if (wasAdded) reset();
  }

  return (
    <FormField
      control={control}
      name="label"
      label={t('personal.topics.field')}
      placeholder={t('personal.topics.placeholder')}
      hint={t('personal.topics.hint')}
      enterKeyHint="done"
      onSubmitEditing={submit}
      trailing={
        <IconButton
          icon={Plus}
          variant="plain"
          tone="action"
          label={t('personal.topics.follow')}
          onPress={submit}
        />
      }
    />
  );
}
