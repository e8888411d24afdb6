import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../theme/theme';
import { TIER_BENEFITS } from '../planText';

export function BenefitList({ tier }) {
  return (
    <View style={styles.list}>
      {TIER_BENEFITS[tier].map(benefit => (
        <View key={benefit} style={styles.row}>
          <Icon name="check" size={18} color="accentText" />
          <AppText variant="caption" style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
