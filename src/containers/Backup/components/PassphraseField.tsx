import { useState, type ReactNode } from 'react';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import {
  FULL_KEYBOARD_TYPES,
  PRIVATE_INPUT_PROPS,
} from '../../../components/privateInput';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';

export function PassphraseField(fieldProps: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...fieldProps}
      {...PRIVATE_INPUT_PROPS}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? FULL_KEYBOARD_TYPES[platform] : 'default'}
      fill='surface'
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'backup.hideTyping' : 'backup.showTyping')}
          variant='plain'
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
