import Geolocation from '@react-native-community/geolocation';
import type {Place} from '../../domain/community/places';
import {MINUTE, SECOND} from '../../domain/time';

export function currentPlace(): Promise<Place> {
  // Left to itself, the library asks Android for precise location.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({message}) => reject(new Error(message)),
      {enableHighAccuracy: false, timeout: 15 * SECOND, maximumAge: 5 * MINUTE},
    );
  });
}
