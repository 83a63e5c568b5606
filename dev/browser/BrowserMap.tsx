import {Map, Marker, NavigationControl} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {useEffect, useRef, useState} from 'react';
import {wrapLongitude} from '../../domain/community/places';
import type {PlaceMapProps} from '../../src/services/platform/device';
import {OUTLINE_MAX_ZOOM, outlineMapStyle} from '../../src/styles/mapStyle';
import {colors} from '../../src/styles/tokens';

const fill = {height: '100%'};

export default function BrowserMap({
  label,
  centre: {lat, lng},
  zoom,
  pin,
  onPick,
}: PlaceMapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();

  useEffect(() => {
    const created = new Map({
      container: container.current!,
      style: outlineMapStyle,
      maxZoom: OUTLINE_MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
    });
    setMap(created.addControl(new NavigationControl({showCompass: false})));
    return () => created.remove();
  }, []);
  useEffect(() => {
    map?.jumpTo({center: {lat, lng}, zoom});
  }, [lat, lng, map, zoom]);
  useEffect(
    () =>
      map?.on('click', ({lngLat}) =>
        onPick?.({lat: lngLat.lat, lng: wrapLongitude(lngLat.lng)}),
      ).unsubscribe,
    [map, onPick],
  );
  useEffect(() => {
    const marker =
      map &&
      pin &&
      new Marker({color: colors.accent})
        .setLngLat([pin.lng, pin.lat])
        .addTo(map);
    return () => {
      marker?.remove();
    };
  }, [map, pin]);

  return <div ref={container} role="group" aria-label={label} style={fill} />;
}
