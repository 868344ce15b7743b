import type { ReactNode } from 'react';
import { View } from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import type { CodeReveal } from '../hooks/useCodeReveal';
import { CodeMask } from './CodeMask';
import { CodeText } from './CodeText';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface CodeRowProps {
  title: string;
  /** Shown under the title. */
  detail?: ReactNode;
  codeId: string;
  reveal: CodeReveal;
  /** Replaces the Copy button. */
  action?: ReactNode;
}

/** A further code under a `CodeCard`, revealed by the card's countdown. */
export function CodeRow({
  title,
  detail,
  codeId,
  reveal,
  action,
}: CodeRowProps): ReactNode {
  const { t } = useTranslation();
  const value = reveal.getRevealedValue(codeId);

  return (
    <View className='flex-row items-center gap-3 px-3.5 py-2.5'>
      <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1'>
        <View className='max-w-full items-start gap-0.5'>
          <Text variant='rowTitle' className='max-w-full'>
            {title}
          </Text>
          {detail}
        </View>
        {value === null ? (
          <CodeMask />
        ) : (
          <CodeText value={value} className='max-w-full' />
        )}
      </View>
      {action ?? (
        <IconButton
          icon={Copy}
          iconSize={18}
          label={t('codes.copyNamed', { label: title })}
          variant='secondary'
          onPress={() => reveal.copyCode(codeId)}
        />
      )}
    </View>
  );
}
