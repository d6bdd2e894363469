import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE_PREFIX = 'com.jumpbag.';

export const secureStore = {
  async getSecret(name) {
    const entry = await getGenericPassword({ service: SERVICE_PREFIX + name });
    return entry ? entry.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: SERVICE_PREFIX + name,
      // Readable by a background sync on a locked phone, and never restored to another.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store secret "${name}".`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: SERVICE_PREFIX + name });
  },

  async clear() {
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => resetGenericPassword({ service })),
    );
  },
};
