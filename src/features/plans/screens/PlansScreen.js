import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { HeroScreen } from '../../../components/HeroScreen';
import { Screen } from '../../../components/Screen';
import { BackButton, ScreenHeader } from '../../../components/ScreenHeader';
import { SPACING } from '../../../theme/theme';
import { PlansFooter } from '../components/PlansFooter';
import { TierCard } from '../components/TierCard';
import { selectEntitlement } from '../entitlementSlice';
import { TIER_LABELS, getPlansHeadline } from '../planText';
import { selectTier } from '../tierRules';
import { TIERS, findUpgradeTier, includesTier } from '../tiers';
import { useProducts } from '../useProducts';

const SUCCESS_MESSAGES = {
  pro: 'Unlimited teams, players and games are yours, with the schedule and watch control.',
  allstar: 'Stadium-style introductions are yours, with everything in Pro.',
};

export function PlansScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const entitlement = useSelector(selectEntitlement);
  const currentTier = useSelector(selectTier);
  const { status: productsStatus, products, loadProducts } = useProducts();
  const [pressedTier, setPressedTier] = useState('free');
  const [hasSubscribed, setHasSubscribed] = useState(false);

  const findProduct = tier => products.find(product => product.tier === tier);
  const isUpgrade = tier => !includesTier(currentTier, tier);
  const selectedTier = isUpgrade(pressedTier)
    ? pressedTier
    : findUpgradeTier(currentTier, reason, entitlement.tier);
  const { title, message } = getPlansHeadline(reason, entitlement);

  if (hasSubscribed && currentTier !== 'free') {
    return (
      <HeroScreen
        label="Thank you"
        title={`Welcome to\n${TIER_LABELS[currentTier]}.`}
        message={SUCCESS_MESSAGES[currentTier]}
      >
        <Button label="Continue" onPress={() => navigation.goBack()} />
      </HeroScreen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        label="Fanfare"
        title="Plans"
        left={<BackButton label="Close" icon="close" />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <Headline title={title}>{message}</Headline>
        <View role="radiogroup" style={styles.tiers}>
          {TIERS.map(tier => (
            <TierCard
              key={tier}
              tier={tier}
              product={findProduct(tier)}
              isCurrent={tier === currentTier}
              isPriceLoading={tier !== 'free' && productsStatus === 'loading'}
              isSelected={tier === selectedTier}
              onSelect={isUpgrade(tier) ? () => setPressedTier(tier) : undefined}
            />
          ))}
        </View>
      </ScrollView>
      <PlansFooter
        selectedTier={selectedTier}
        product={findProduct(selectedTier)}
        productsStatus={productsStatus}
        onRetry={loadProducts}
        onSuccess={() => setHasSubscribed(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tiers: { gap: SPACING.md },
});
