import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability test polls a third-party host, and only isConnected is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addListener: listener =>
      NetInfo.addEventListener(state => listener({ isConnected: state.isConnected === true })),
  };
}
