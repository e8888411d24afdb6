import { Linking, Platform } from 'react-native';

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

export function createSystemLinks() {
  return {
    openAppSettings: () => Linking.openSettings(),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
  };
}
