import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../styles/tokens';
import {CENTRE_LINES, COURT_LINES} from '../charts/court';

export const Wallpaper = memo(function CourtLines() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-24 -5.25 48 64"
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}>
      <Path
        d={`M-50 -5.25H50${COURT_LINES}${CENTRE_LINES}`}
        stroke={colors.card}
        strokeWidth={0.25}
        fill="none"
      />
    </Svg>
  );
});
