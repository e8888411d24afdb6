import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './AppText';

/** The title that opens a screen's content. `children` is the text below it. */
export function Headline({ title, children }) {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
});
