import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { STAND_IN_PORT } from '../contract/limits';

function defaultAddress() {
  if (Platform.OS === 'web') return globalThis.location.origin;
  const bundler = __DEV__ && Constants.expoConfig?.hostUri;
  return bundler ? `http://${bundler.replace(/(:\d+)?(\/.*)?$/, '')}:${STAND_IN_PORT}` : '';
}

/** The backend's address with a closing slash, or null when this build has none it may use. */
export function backendAddress() {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() || defaultAddress();
  const allowed = Platform.OS === 'web' || __DEV__ ? /^https?:\/\//i : /^https:\/\//i;
  return allowed.test(address) ? address.replace(/\/*$/, '/') : null;
}
