import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../store/ServicesContext';
import { SPACING } from '../../../theme/theme';
import { signInWithPlatform } from '../signInCommands';
import { PROVIDERS, formatSignInError } from '../signInText';
import { useRequest } from '../useRequest';

export function SignInButtons() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const provider = PROVIDERS[useServices().platformSignIn.provider];
  const { isPending, error, runRequest, clearError } = useRequest();

  function handleEmailPress() {
    clearError();
    navigation.navigate('EmailSignIn');
  }

  return (
    <View style={styles.buttons}>
      {error && <Notice tone="danger" message={formatSignInError(error)} />}
      <Button
        label={`Sign in with ${provider.label}`}
        icon={provider.icon}
        variant="inverse"
        isLoading={isPending}
        onPress={() => runRequest(() => dispatch(signInWithPlatform()))}
      />
      <Button
        label="Continue with email"
        icon={PROVIDERS.email.icon}
        disabled={isPending}
        onPress={handleEmailPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
});
