import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Text as SvgText, type TextProps} from 'react-native-svg';
import {colors, fonts} from '../../styles/tokens';

// Charts nearly all fill a card, so the last width measured lets the next draw on its first pass.
let usualWidth = 342;

export function useChartWidth() {
  const [width, setWidth] = useState(usualWidth);
  return {
    width,
    onWidth(measured: number) {
      if (measured > 0) {
        usualWidth = measured;
        setWidth(measured);
      }
    },
  };
}

interface ChartFrameProps extends ReturnType<typeof useChartWidth> {
  height: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  onTouch(x: number, y: number): void;
  children: ReactNode;
}

export function ChartFrame({
  width,
  onWidth,
  height,
  summary,
  onTouch,
  children,
}: ChartFrameProps) {
  const touch = ({nativeEvent}: GestureResponderEvent) =>
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.frame, {height}]}
      onLayout={({nativeEvent}) => onWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={touch}
      onResponderRelease={touch}>
      <View style={styles.drawing}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

export const ChartText = (props: TextProps) => (
  <SvgText
    fill={colors.muted}
    fontFamily={fonts.medium}
    fontSize={12}
    {...props}
  />
);

/** Any number of dots as one path, to be stroked with round caps. */
export const dotsPath = (points: readonly (readonly [number, number])[]) =>
  points
    .map(
      ([x, y]) => `M${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}h.01`,
    )
    .join('');

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
