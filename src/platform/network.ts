import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has a connection at all. Returns the way to stop. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left on, NetInfo polls an outside host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
