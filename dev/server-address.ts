import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** Returns the address of the development server, which runs on the host that served this bundle. */
export function getDevServerAddress(): string {
  const bundlerHost = Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_SERVER_PORT}`;
}
