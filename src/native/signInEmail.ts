import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Device} from '../services/platform/device';

const service = 'app.highpost.sign-in-email';

export const signInEmail: Device['signInEmail'] = {
  async read() {
    // An unreadable entry counts as none, so the fan is asked for the address again.
    const entry = await getGenericPassword({service}).catch(() => null);
    return entry ? entry.password : null;
  },
  async save(email) {
    await setGenericPassword('email', email, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
