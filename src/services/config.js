import { TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';
import DeviceInfo from 'react-native-device-info';

const DEVELOPMENT_API_PORT = 8000;

function getApiUrl() {
  if (Config.API_URL) {
    return Config.API_URL.replace(/\/+$/, '');
  }
  if (!__DEV__) {
    throw new Error('API_URL was not set in .env when this app was built.');
  }
  // The machine that serves the bundle runs the API too. Its address differs
  // between an emulator, a simulator and a phone.
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}

export const createConfig = () => ({
  apiUrl: getApiUrl(),
  appVersion: DeviceInfo.getVersion(),
});
