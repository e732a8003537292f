import NetInfo from '@react-native-community/netinfo';
import { createStore } from '../../utils/store';

// Left on, netinfo asks a third party's address whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function watchConnection() {
  const isOffline = createStore(false);
  // Null means not known yet, and is not offline.
  const update = ({ isConnected }) => isOffline.set(isConnected === false);
  update(await NetInfo.fetch());
  return {
    isOffline,
    stop: NetInfo.addEventListener(update),
    refresh: async () => update(await NetInfo.refresh()),
  };
}
