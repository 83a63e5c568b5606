import {
  deleteAccount,
  signOut,
  useSession,
} from '../../services/account/session';
import {useServices} from '../app/useServices';

export function useAccountExits() {
  const services = useServices();
  return {
    unfinishedDeletion: useSession(session => session.deletion),
    signOut: () => signOut(services),
    deleteAccount: (choice: {eraseContent: boolean}) =>
      deleteAccount(services, choice),
  };
}
