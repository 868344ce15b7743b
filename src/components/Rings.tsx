import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../reducers/ThemeProvider';
import type { ColorName } from '../styles/palette';

interface RingsProps {
  ringCount: number;
  innerRadius: number;
  radiusStep: number;
  color?: ColorName;
  opacity?: number;
}

/** Concentric circles around the center of the parent, drawn beyond its bounds. */
export function Rings({
  ringCount,
  innerRadius,
  radiusStep,
  color = 'black',
  opacity = 0.1,
}: RingsProps): ReactNode {
  const { colors } = useTheme();
  const radii = Array.from(
    { length: ringCount },
    (_, index) => innerRadius + index * radiusStep,
  );
  const center = Math.max(...radii) + 1;
  const size = { width: center * 2, height: center * 2 };

  return (
    <View
      aria-hidden
      className='pointer-events-none absolute inset-0 items-center justify-center'>
      <View style={size}>
        <Svg {...size}>
          {radii.map(radius => (
            <Circle
              key={radius}
              cx={center}
              cy={center}
              r={radius}
              fill='none'
              stroke={colors[color]}
              strokeOpacity={opacity}
              strokeWidth={1.25}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
