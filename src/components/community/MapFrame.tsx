import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/app/useServices';
import type {PlaceMapProps} from '../../services/platform/device';
import {colors, radius} from '../../styles/tokens';

export const TOWN_ZOOM = 7;

export function MapFrame(props: PlaceMapProps) {
  const {PlaceMap} = useServices().device;
  return (
    <View style={styles.frame}>
      <PlaceMap {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    borderRadius: radius.card,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
});
