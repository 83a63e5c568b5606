import {fireEvent, render, screen} from '@testing-library/react-native';
import {createPlaceMap} from '../../src/native/PlaceMap';
import {OUTLINE_MAX_ZOOM, outlineMapStyle} from '../../src/styles/mapStyle';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const brooklyn = {lat: 40.68, lng: -73.97};
const seattle = {lat: 47.62, lng: -122.35};
const shown = {label: 'Event place', centre: brooklyn, zoom: 14, pin: null};
const OutlineMap = createPlaceMap('');

const map = () => screen.getByLabelText('Event place');
const camera = () => map().findByType('Camera').props;
const pins = () =>
  map()
    .findAllByType('GeoJSONSource')
    .map(source => source.props.data.coordinates);

it('draws the bundled outlines, naming no host, when no style is set', () => {
  render(<OutlineMap {...shown} />);
  const style = JSON.parse(map().props.mapStyle);
  expect(Object.keys(style)).toEqual(['version', 'sources', 'layers']);
  expect(map().props.mapStyle).not.toContain('//');
  expect(camera()).toMatchObject({
    zoom: OUTLINE_MAX_ZOOM,
    maxZoom: OUTLINE_MAX_ZOOM,
  });
});

it('uses a style address at full zoom, with its attribution', () => {
  const StreetMap = createPlaceMap('https://tiles.example/dark.json');
  render(<StreetMap {...shown} />);
  expect(map().props).toMatchObject({
    mapStyle: 'https://tiles.example/dark.json',
    attribution: true,
  });
  expect(camera()).toMatchObject({zoom: 14, maxZoom: undefined});
});

it('follows the centre and the pin', () => {
  render(<OutlineMap {...shown} />);
  expect(camera().center).toEqual([-73.97, 40.68]);
  expect(pins()).toEqual([]);

  screen.rerender(<OutlineMap {...shown} centre={seattle} pin={brooklyn} />);
  expect(camera().center).toEqual([-122.35, 47.62]);
  expect(pins()).toEqual([[-73.97, 40.68]]);
});

it('turns a tap into a place, also after panning round the world', () => {
  const onPick = jest.fn();
  render(<OutlineMap {...shown} onPick={onPick} />);
  fireEvent.press(map(), {nativeEvent: {lngLat: [286, 40.5]}});
  expect(onPick).toHaveBeenCalledWith({lat: 40.5, lng: -74});
});

it('has no coast that jumps across the antimeridian', () => {
  const rings = outlineMapStyle.sources.land.data.coordinates.flat();
  const steps = rings.flatMap(ring =>
    ring.slice(1).map(([lng], index) => Math.abs(lng - ring[index][0])),
  );
  expect(steps.length).toBeGreaterThan(1000);
  expect(Math.max(...steps)).toBeLessThan(90);
});
