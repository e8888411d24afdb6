import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { SummaryCard } from '../../../components/SummaryCard';
import { SPACING, createStylesHook } from '../../../theme/theme';
import { selectAccount, selectIsSignedIn } from '../accountSlice';
import { PROVIDERS } from '../signInText';
import { SignInButtons } from './SignInButtons';

/** The signed-in user, or the buttons that sign in. */
export function IdentityCard() {
  const styles = useStyles();
  const { user } = useSelector(selectAccount);
  const isSignedIn = useSelector(selectIsSignedIn);

  if (!isSignedIn) {
    return (
      <SummaryCard
        icon="account-outline"
        title="You’re not signed in"
        subtitle="Sign in to keep your plan with you. Your teams stay as they are."
      >
        <SignInButtons />
      </SummaryCard>
    );
  }

  const provider = PROVIDERS[user.provider];
  return (
    <SummaryCard
      icon={provider.icon}
      title={user.email ?? `${provider.label} account`}
      subtitle={`Signed in with ${provider.label}`}
    >
      <View style={styles.userId}>
        <AppText variant="caption" color="textMuted">
          User ID
        </AppText>
        <AppText variant="caption" selectable>
          {user.id}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  userId: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
