import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EmailSignInScreen } from './screens/EmailSignInScreen';
import { EraseDataScreen } from './screens/EraseDataScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const emailSignInRoutes = [
  { name: 'EmailSignIn', component: EmailSignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
];

export const signedOutRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  ...emailSignInRoutes,
];

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'EraseData', component: EraseDataScreen },
  ...emailSignInRoutes,
];
