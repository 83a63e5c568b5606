import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors} from '../../styles/tokens';
import {Stack} from './Layout';

export function Mark({size = 28}: {size?: number}) {
  return (
    <Stack role="img" aria-label="Highpost">
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect x={4} y={3} width={4} height={26} rx={1} fill={colors.primary} />
        <Rect x={24} y={3} width={4} height={26} rx={1} fill={colors.primary} />
        <Path
          d="M6 11 a10 10 0 0 0 20 0"
          stroke={colors.primary}
          strokeWidth={3.5}
          fill="none"
        />
        <Circle cx={16} cy={9.5} r={6} fill={colors.accent} />
      </Svg>
    </Stack>
  );
}
