import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

import type { TextFieldProps } from './TextField';
import type { ReactNode } from 'react';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      labelHidden
      icon={Search}
      placeholder={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            tone="secondary"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
