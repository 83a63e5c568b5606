import {useQuery} from '@tanstack/react-query';
import {queryClient} from '../../services/data/cache';
import {useServices} from '../app/useServices';

/** Checked again whenever she returns to the app, perhaps from the system's Settings. */
export function usePermission(name: 'location' | 'notifications') {
  const gate = useServices().device[name];
  const queryKey = ['permission', name];
  const {data: permission} = useQuery({
    queryKey,
    queryFn: () => gate.check(),
    staleTime: 0,
    networkMode: 'always',
  });
  return {
    permission,
    async ask() {
      const answer = await gate.ask();
      queryClient.setQueryData(queryKey, answer);
      return answer === 'granted';
    },
  };
}
