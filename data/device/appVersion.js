import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

/** device-info throws on import where its native module is missing, as in Expo Go. */
export const appVersion = () =>
  NativeModules.RNDeviceInfo
    ? require('react-native-device-info').getVersion()
    : Constants.expoConfig.version;
