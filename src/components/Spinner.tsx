import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../reducers/ThemeProvider';
import type { ColorName } from '../styles/palette';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative; adjacent text or `aria-busy` announces the activity. */
export function Spinner({
  color = 'foreground',
  size = 'small',
}: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
