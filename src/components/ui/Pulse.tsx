import type {ViewProps} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

const PULSE: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.4}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export function Pulse({style, ...rest}: ViewProps) {
  const isStill = useReducedMotion();
  return <Animated.View style={[style, !isStill && PULSE]} {...rest} />;
}
