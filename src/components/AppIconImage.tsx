import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { IconId } from '../models/settings';
import { APP_ICON_MARK_SCALE, APP_ICONS } from '../styles/appIcons';

const MARK_TRANSFORM = `translate(32 32) scale(${APP_ICON_MARK_SCALE}) translate(-32 -32)`;

interface AppIconImageProps {
  iconId: IconId;
  size: number | '100%';
}

export function AppIconImage({ iconId, size }: AppIconImageProps): ReactNode {
  const { backgroundColor, markColor, markPath } = APP_ICONS[iconId];
  return (
    <Svg width={size} height={size} viewBox='0 0 64 64'>
      <Rect
        x={0.5}
        y={0.5}
        width={63}
        height={63}
        rx={15}
        fill={backgroundColor}
        stroke={markColor}
        strokeOpacity={0.12}
      />
      <Path
        d={markPath}
        fill={markColor}
        fillRule='evenodd'
        transform={MARK_TRANSFORM}
      />
    </Svg>
  );
}
