import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../reducers/ThemeProvider';
import type { ColorName } from '../styles/palette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon; the control around it supplies the accessible label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
