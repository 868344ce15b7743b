import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '../constants/logo';
import { FIXED_COLORS } from '../styles/palette';

interface LogoProps {
  size: number;
  /** `#RRGGBB` */
  color?: string;
}

export function Logo({
  size,
  color = FIXED_COLORS.black,
}: LogoProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='0 0 64 64'>
        <Path d={LOGO_PATH} fill={color} fillRule='evenodd' />
      </Svg>
    </View>
  );
}
