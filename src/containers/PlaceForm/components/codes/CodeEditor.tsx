import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../../components/Text';
import { CodeInputs, type CodeInputsProps } from './CodeInputs';
import { ExpiryRow } from './ExpiryRow';
import { RemoveCodeButton } from './RemoveCodeButton';

interface CodeEditorProps extends CodeInputsProps {
  /** Undefined when the code is required. */
  onRemove: (() => void) | undefined;
}

/** The card of one code: its label, value and expiry. */
export function CodeEditor({
  onRemove,
  ...inputProps
}: CodeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { code, index, reveal } = inputProps;
  const title = t('placeForm.codes.position', { position: index + 1 });

  return (
    <View className='rounded-card border border-border px-3 pb-1'>
      <View className='min-h-11.5 flex-row items-center justify-between'>
        <Text role='heading' variant='overline' color='muted'>
          {title}
        </Text>
        {onRemove && (
          <RemoveCodeButton
            codeName={code.label.trim() || title}
            isStored={reveal !== null}
            onRemove={onRemove}
          />
        )}
      </View>
      <CodeInputs {...inputProps} />
      <ExpiryRow path={`codes.${index}.expiresAt`} />
    </View>
  );
}
