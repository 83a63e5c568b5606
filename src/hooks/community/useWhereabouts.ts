import {useQuery} from '@tanstack/react-query';
import {
  formatMiles,
  milesBetween,
  type Place,
} from '../../../domain/community/places';
import {usePermission} from '../account/usePermission';
import {useServices} from '../app/useServices';

/** Where she is, only if she has allowed it. It never leaves the phone unless she pins an event there. */
export function useWhereabouts() {
  const {device} = useServices();
  const {permission, ask} = usePermission('location');
  const isAllowed = permission === 'granted';
  const {data} = useQuery({
    queryKey: ['place'],
    queryFn: () => device.location.currentPlace(),
    enabled: isAllowed,
    networkMode: 'always',
  });
  const place = isAllowed ? data : undefined;
  return {
    permission,
    ask,
    place,
    distanceTo: (there: Place) =>
      place && formatMiles(milesBetween(place, there)),
  };
}
