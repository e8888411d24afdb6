import { useNavigation } from '@react-navigation/native';

/** Returns `openPlans(restriction)`, the response to a restriction from tierRules. */
export function useOpenPlans() {
  const navigation = useNavigation();
  return restriction => navigation.navigate('Plans', { reason: restriction });
}
