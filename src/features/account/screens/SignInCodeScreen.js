import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { Headline } from '../../../components/Headline';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useServices } from '../../../store/ServicesContext';
import { toastShown } from '../../../store/toastSlice';
import { selectIsSignedOut } from '../accountSlice';
import { CodeInput } from '../components/CodeInput';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { signInWithEmailCode } from '../signInCommands';
import { CODE_LENGTH, RESEND_DELAY_SEC } from '../signInRules';
import { formatSignInError } from '../signInText';
import { useCountdown } from '../useCountdown';
import { useRequest } from '../useRequest';

const CODE_LABEL = 'Sign-in code';
const REJECTED_CODE_ERRORS = ['codeIncorrect', 'codeExpired', 'codeAttemptsExceeded'];

const isCodeRejected = error => REJECTED_CODE_ERRORS.includes(error?.errorCode);

export function SignInCodeScreen({ navigation, route }) {
  const { email, resendDelaySec } = route.params;
  const dispatch = useDispatch();
  const { api } = useServices();
  const isOpenedFromWelcome = useSelector(selectIsSignedOut);
  const [code, setCode] = useState('');
  const [remainingSec, restartCountdown] = useCountdown(resendDelaySec);
  const verification = useRequest();
  const resend = useRequest();
  const error = verification.error ?? resend.error;

  function verifyCode(enteredCode) {
    resend.clearError();
    verification.runRequest(() => dispatch(signInWithEmailCode({ email, code: enteredCode })), {
      onSuccess() {
        // Signing in from Welcome replaces the whole stack.
        if (!isOpenedFromWelcome && navigation.isFocused()) {
          navigation.popTo('Account');
        }
      },
      onError(verificationError) {
        if (isCodeRejected(verificationError)) {
          setCode('');
        }
      },
    });
  }

  function handleCodeChange(enteredCode) {
    setCode(enteredCode);
    verification.clearError();
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) {
      verifyCode(enteredCode);
    }
  }

  function handleResendPress() {
    verification.clearError();
    resend.runRequest(() => api.requestEmailCode({ email }), {
      onSuccess() {
        setCode('');
        restartCountdown(RESEND_DELAY_SEC);
        dispatch(toastShown({ title: 'New code sent', message: 'Earlier codes no longer work.' }));
      },
      onError: ({ retryAfterSec = 0 }) => restartCountdown(retryAfterSec),
    });
  }

  return (
    <FormScreen
      header={<ScreenHeader label="Fanfare" title="Sign in" />}
      footer={
        <Button
          label="Sign in"
          isLoading={verification.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Headline title="Check your email">
        We sent a code to <AppText variant="bodyStrong">{email}</AppText>
      </Headline>
      <Field
        label={CODE_LABEL}
        hint="It works for 10 minutes. No email? Check spam."
        errorMessage={error && formatSignInError(error)}
      >
        <CodeInput
          label={CODE_LABEL}
          code={code}
          isInvalid={isCodeRejected(error)}
          onChange={handleCodeChange}
        />
      </Field>
      <ResendCodeButton
        remainingSec={remainingSec}
        isLoading={resend.isPending}
        onPress={handleResendPress}
      />
    </FormScreen>
  );
}
