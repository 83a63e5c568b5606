import {arc} from 'd3-shape';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {NO_VALUE} from '../../../domain/stats/stat';
import {colors} from '../../styles/tokens';
import {Stack} from '../ui/Layout';
import {Text} from '../ui/Text';

const THICKNESS = 3.5;

interface ScoreRingProps {
  score: number | null;
  size?: number;
  color?: string;
}

export function ScoreRing({
  score,
  size = 42,
  color = colors.accent,
}: ScoreRingProps) {
  const outerRadius = size / 2;
  const ring = (share: number) =>
    arc().cornerRadius(THICKNESS)({
      outerRadius,
      innerRadius: outerRadius - THICKNESS,
      startAngle: 0,
      endAngle: share * 2 * Math.PI,
    }) ?? '';
  return (
    <Stack
      centered
      accessible
      role="img"
      aria-label={
        score === null
          ? 'No similarity score'
          : `Similarity ${score} out of 100`
      }
      style={{width: size, height: size}}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-outerRadius} ${-outerRadius} ${size} ${size}`}
        style={StyleSheet.absoluteFill}>
        <Path d={ring(1)} fill={colors.outline} />
        <Path d={ring((score ?? 0) / 100)} fill={color} />
      </Svg>
      <Text
        tabular
        weight="bold"
        size={size > 50 ? 'heading' : 'body'}
        maxFontSizeMultiplier={1.2}>
        {score ?? NO_VALUE}
      </Text>
    </Stack>
  );
}
