import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { REVEAL_TIMEOUT_MS, SECOND_MS } from '../constants/durations';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { FIXED_COLORS } from '../styles/palette';
import { Text } from './Text';

const SIZE = 40;
const RADIUS = 17;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  stroke: FIXED_COLORS.black,
  strokeWidth: 3.5,
};
const LABEL_STYLE = { fontSize: 13, lineHeight: 18 };

/** Owns its timer, so that a tick re-renders nothing else. */
export function CountdownRing({ deadline }: { deadline: number }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const remainingMs = Math.min(Math.max(deadline - now, 0), REVEAL_TIMEOUT_MS);
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  const arcLength = (CIRCUMFERENCE * remainingMs) / REVEAL_TIMEOUT_MS;

  return (
    <View
      accessible
      role='timer'
      aria-label={t('codes.hidesIn', { count: secondCount })}
      className='h-10 w-10 items-center justify-center'>
      <View className='absolute inset-0 -rotate-90'>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} strokeOpacity={0.15} />
          <Circle
            {...CIRCLE_PROPS}
            strokeLinecap='round'
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text
        variant='label'
        color='black'
        allowFontScaling={false}
        style={LABEL_STYLE}>
        {secondCount}
      </Text>
    </View>
  );
}
