import {useNavigation} from '@react-navigation/native';
import type {z} from 'zod';
import {deskApi} from '../../../domain/api/desk';
import {refresh} from '../../services/data/cache';
import type {InputOf} from '../../services/data/callServer';
import {showToast} from '../app/toast';
import {useForm} from '../app/useForm';
import {useCallServer} from '../app/useServices';

export function useDeskForm<Action extends keyof typeof deskApi>(
  action: Action,
  initialValues: InputOf<'desk', Action> & object,
) {
  const navigation = useNavigation();
  const call = useCallServer();
  return useForm({
    initialValues,
    schema: deskApi[action].input as z.ZodType,
    async submit(_, typed) {
      await call('desk', action, typed);
      ['news', 'seasonTables', 'teamLogs'].forEach(refresh);
      showToast('Saved. Later imports won’t overwrite it.');
      navigation.goBack();
    },
  });
}
