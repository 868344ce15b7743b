import type { ReactNode } from 'react';

import { Text, type StyledTextProps } from '../../../components/Text';

const LINE_HEIGHT_FACTOR = 1.3;

/** Text inside a drawing, which keeps its size at every text scale. */
export function PreviewText({
  fontSize,
  ...textProps
}: StyledTextProps & { fontSize: number }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_FACTOR }}
      {...textProps}
    />
  );
}
