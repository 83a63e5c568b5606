import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const DIRECTIONS = {
  across: {x2: 1, y2: 0},
  down: {x2: 0, y2: 1},
  diagonal: {x2: 1, y2: 1},
};

interface GradientProps {
  from: string;
  via?: string;
  to: string;
  direction?: keyof typeof DIRECTIONS;
}

/** Fills its parent, behind the parent's other children. */
export const Gradient = memo(function GradientFill({
  from,
  via,
  to,
  direction = 'diagonal',
}: GradientProps) {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} {...DIRECTIONS[direction]}>
          {(via ? [from, via, to] : [from, to]).map((color, index, stops) => (
            <Stop
              key={index}
              offset={index / (stops.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});
