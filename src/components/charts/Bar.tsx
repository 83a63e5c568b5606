import {scaleLinear} from 'd3-scale';
import {memo} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {colors} from '../../styles/tokens';

const HEIGHT = 8;
const percentOf = scaleLinear([0, 1], [0, 100]).clamp(true);

interface BarProps {
  share: number;
  color: string;
  fromRight?: boolean;
}

/** Its number is always written beside it, so screen readers skip it. */
export const Bar = memo(function ShareBar({share, color, fromRight}: BarProps) {
  const percent = percentOf(share);
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect
        width="100%"
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={colors.outline}
      />
      <Rect
        x={fromRight ? `${100 - percent}%` : 0}
        width={`${percent}%`}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={color}
      />
    </Svg>
  );
});
