import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import {once} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {wrapLongitude, type Place} from '../../domain/community/places';
import type {PlaceMapProps} from '../services/platform/device';
import {OUTLINE_MAX_ZOOM, outlineMapStyle, pinPaint} from '../styles/mapStyle';

// Handed an object, MapLibre would serialize every outline again on each render.
const outlineStyleJson = once(() => JSON.stringify(outlineMapStyle));

const toLngLat = ({lng, lat}: Place): LngLat => [lng, lat];
const toPlace = ([lng, lat]: LngLat): Place => ({lat, lng: wrapLongitude(lng)});

export function createPlaceMap(styleUrl?: string) {
  return function PlaceMap({label, centre, zoom, pin, onPick}: PlaceMapProps) {
    const maxZoom = styleUrl ? undefined : OUTLINE_MAX_ZOOM;
    return (
      <MapView
        accessibilityLabel={label}
        style={styles.map}
        mapStyle={styleUrl || outlineStyleJson()}
        // The default surface ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={Boolean(styleUrl)}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onPress={({nativeEvent}) => onPick?.(toPlace(nativeEvent.lngLat))}>
        <Camera
          center={toLngLat(centre)}
          zoom={Math.min(zoom, maxZoom ?? zoom)}
          maxZoom={maxZoom}
          duration={0}
        />
        {pin && (
          <GeoJSONSource
            id="eventPlace"
            data={{type: 'Point', coordinates: toLngLat(pin)}}>
            <Layer id="eventPin" type="circle" paint={pinPaint} />
          </GeoJSONSource>
        )}
      </MapView>
    );
  };
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
