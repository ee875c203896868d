import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { Keychain } from "../services";

function getService(name: string): string {
  return `app.fixfinch.${name}`;
}

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : undefined;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // A sync that is still running when the screen locks needs the session token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${name}`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: getService(name) });
  },
};
