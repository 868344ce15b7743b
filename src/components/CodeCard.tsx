import type { ReactNode } from 'react';
import { View } from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';

import type { CodeReveal } from '../hooks/useCodeReveal';
import { Button } from './Button';
import { CodeCells } from './CodeCells';
import { CountdownRing } from './CountdownRing';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { RevealButton } from './RevealButton';
import { Rings } from './Rings';
import { Text } from './Text';

interface CodeCardProps {
  overline: string;
  title: string;
  codeId: string;
  reveal: CodeReveal;
  /** Adds the "Large code" button while the code is revealed. */
  onEnlarge?: (deadline: number) => void;
}

/** The tinted card that shows one code with Reveal and Copy. */
export function CodeCard({
  overline,
  title,
  codeId,
  reveal,
  onEnlarge,
}: CodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { deadline } = reveal;
  const isRevealed = deadline !== null;

  return (
    <View className='gap-3.5 overflow-hidden rounded-code-card bg-tint p-4'>
      <View className='absolute right-4 top-4 h-10 w-10'>
        <Rings ringCount={5} innerRadius={46} radiusStep={40} />
      </View>
      <View className='flex-row gap-3'>
        <View accessible className='flex-1'>
          <Text variant='overline' color='black' className='opacity-75'>
            {overline}
          </Text>
          <Text variant='cardTitle' color='black' className='text-left'>
            {title}
          </Text>
        </View>
        {isRevealed ? (
          <CountdownRing deadline={deadline} />
        ) : (
          <Logo size={38} />
        )}
      </View>
      <CodeCells value={reveal.getRevealedValue(codeId)} />
      <View className='flex-row flex-wrap items-center gap-2'>
        <RevealButton reveal={reveal} className='grow' />
        <Button
          label={t('codes.copy')}
          icon={Copy}
          variant='secondaryOnTint'
          size='medium'
          className='grow'
          onPress={() => reveal.copyCode(codeId)}
        />
        {isRevealed && onEnlarge && (
          <IconButton
            icon={Maximize2}
            label={t('codes.enlarge')}
            variant='secondaryOnTint'
            onPress={() => onEnlarge(deadline)}
          />
        )}
      </View>
    </View>
  );
}
