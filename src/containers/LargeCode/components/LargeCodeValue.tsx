import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '../../../components/Text';
import { forceLeftToRight, spellCode } from '../../../core/format/codeText';
import { useRuntime } from '../../../hooks/useRuntime';
import { computeLargeCodeLayout } from '../computeLargeCodeLayout';

const HORIZONTAL_MARGIN = 56;
const LINE_HEIGHT_RATIO = 1.25;

export function LargeCodeValue({ codeId }: { codeId: string }): ReactNode {
  const { width } = useSafeAreaFrame();
  const value = useRuntime().vault.getRecord('code', codeId)?.value ?? '';
  const { lines, fontSize } = computeLargeCodeLayout(
    value,
    width - HORIZONTAL_MARGIN,
  );

  return (
    <View
      accessible
      aria-label={spellCode(value)}
      className='items-center py-2'>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant='code'
          color='black'
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}>
          {forceLeftToRight(line)}
        </Text>
      ))}
    </View>
  );
}
