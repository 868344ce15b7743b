import type { ReactNode } from 'react';

import { Text, type StyledTextProps } from '../../../components/Text';

/** Text inside a drawing, which keeps its size at every text scale. */
export function PreviewText(props: StyledTextProps): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
