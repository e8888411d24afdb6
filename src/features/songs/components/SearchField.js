import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextField';
import { SPACING } from '../../../theme/theme';

export function SearchField({ query, onQueryChange, onFocus }) {
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      style={styles.clearButton}
      onPress={() => onQueryChange('')}
    />
  );
  return (
    <TextBox
      label="Search your music"
      placeholder="Songs, artists, albums"
      value={query}
      onChangeText={onQueryChange}
      onFocus={onFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="magnify" color="textMuted" />}
      right={query === '' ? null : clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md, backgroundColor: 'transparent' },
});
