import AsyncStorage from '@react-native-async-storage/async-storage';

// The default store is the one that Info.plist can include in the phone's backup.
export function createStorage() {
  return AsyncStorage;
}
