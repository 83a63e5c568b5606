import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

export const MOST_ZOOM = 4;
const SWIPE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  zoom: SharedValue<number>;
  onSwipe(step: number): void;
}

export function ZoomablePhoto({uri, label, zoom, onSwipe}: ZoomablePhotoProps) {
  const shift = useSharedValue({x: 0, y: 0});
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      'worklet';
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
    },
  });
  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: ({changeX, changeY}) =>
      shift.set({x: shift.get().x + changeX, y: shift.get().y + changeY}),
    onDeactivate: ({translationX}) => {
      if (zoom.get() === 1) {
        shift.set(withTiming({x: 0, y: 0}));
        onSwipe(Math.abs(translationX) > SWIPE ? -Math.sign(translationX) : 0);
      }
    },
  });
  const placement = useAnimatedStyle(() => ({
    transform: [
      {translateX: shift.get().x},
      {translateY: shift.get().y * Math.min(1, zoom.get() - 1)},
      {scale: zoom.get()},
    ],
  }));
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View style={styles.stage}>
        <Animated.Image
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={[styles.photo, placement]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  photo: {flex: 1},
});
