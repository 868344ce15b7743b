import type { ReactNode } from 'react';

import { forceLeftToRight, spellCode } from '../core/format/codeText';
import { Text, type StyledTextProps } from './Text';

/** A revealed code as wrapping text. */
export function CodeText({
  value,
  ...textProps
}: StyledTextProps & { value: string }): ReactNode {
  return (
    <Text aria-label={spellCode(value)} variant='code' {...textProps}>
      {forceLeftToRight(value)}
    </Text>
  );
}
