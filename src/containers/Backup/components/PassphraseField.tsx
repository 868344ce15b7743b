import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import {
  FULL_KEYBOARD_TYPES,
  PRIVATE_INPUT_PROPS,
} from '../../../components/privateInput';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';

export function PassphraseField({
  error,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const [isVisible, setIsVisible] = useState(false);

  return (
    <View className='gap-1.5'>
      <View className='flex-row items-end gap-2'>
        <TextField
          {...fieldProps}
          {...PRIVATE_INPUT_PROPS}
          secureTextEntry={!isVisible}
          keyboardType={isVisible ? FULL_KEYBOARD_TYPES[platform] : 'default'}
          fill='surface'
          className='flex-1'
        />
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'backup.hideTyping' : 'backup.showTyping')}
          className='mb-1'
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
