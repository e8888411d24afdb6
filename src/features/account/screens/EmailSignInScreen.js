import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { Headline } from '../../../components/Headline';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useServices } from '../../../store/ServicesContext';
import { selectAccount } from '../accountSlice';
import { CODE_LENGTH, RESEND_DELAY_SEC, emailFormSchema } from '../signInRules';
import { formatSignInError } from '../signInText';
import { useRequest } from '../useRequest';

export function EmailSignInScreen({ navigation }) {
  const { api } = useServices();
  const { user } = useSelector(selectAccount);
  const { isPending, error, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: user?.provider === 'email' ? user.email : '' },
  });

  function openCodeScreen(email, resendDelaySec) {
    // The user can leave while the request is pending.
    if (navigation.isFocused()) {
      navigation.navigate('SignInCode', { email, resendDelaySec });
    }
  }

  const handleSendPress = handleSubmit(({ email }) =>
    runRequest(() => api.requestEmailCode({ email }), {
      onSuccess: () => openCodeScreen(email, RESEND_DELAY_SEC),
      // On a small phone, the keyboard covers the error.
      onError: () => Keyboard.dismiss(),
    }),
  );

  return (
    <FormScreen
      header={<ScreenHeader label="Fanfare" title="Sign in" />}
      footer={<Button label="Send code" isLoading={isPending} onPress={handleSendPress} />}
    >
      <Headline title="What’s your email?">
        We’ll send you a {CODE_LENGTH}-digit code. There’s no password to remember.
      </Headline>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hint="New to Fanfare? This creates your account."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={handleSendPress}
      />
      {error && <Notice tone="danger" message={formatSignInError(error)} />}
      {error?.errorCode === 'rateLimited' && (
        <Button
          label="I already have a code"
          variant="accentOutline"
          onPress={handleSubmit(({ email }) => openCodeScreen(email, error.retryAfterSec))}
        />
      )}
    </FormScreen>
  );
}
