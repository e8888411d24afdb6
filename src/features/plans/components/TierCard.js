import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { TIER_LABELS } from '../planText';
import { BenefitList } from './BenefitList';

function Price({ product, isLoading }) {
  const styles = useStyles();
  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading price" style={styles.skeleton} />
    );
  }
  if (!product) {
    return null;
  }
  return (
    <AppText variant="captionStrong" color="textMuted">
      <AppText variant="bodyStrong">{product.displayPrice}</AppText> / {product.period}
    </AppText>
  );
}

/** A tier and its benefits. With `onSelect` it is a radio button. */
export function TierCard({ tier, product, isCurrent, isPriceLoading, isSelected, onSelect }) {
  const styles = useStyles();
  const radioProps = onSelect && { role: 'radio', 'aria-checked': isSelected, onPress: onSelect };
  return (
    <Card
      isSelected={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...radioProps}
    >
      <View style={styles.header}>
        {onSelect && (
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accentText' : 'textMuted'}
          />
        )}
        <AppText variant="title" style={styles.title}>
          {TIER_LABELS[tier]}
        </AppText>
        {isCurrent ? (
          <Tag label="Your plan" />
        ) : (
          <Price product={product} isLoading={isPriceLoading} />
        )}
      </View>
      <BenefitList tier={tier} />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: SPACING.sm },
  // The padding makes up for the wider border, so that selecting a card moves nothing.
  selected: { borderWidth: 2, padding: SPACING.lg - 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  skeleton: { width: 96, height: 16, borderRadius: RADIUS.tag, backgroundColor: colors.border },
}));
