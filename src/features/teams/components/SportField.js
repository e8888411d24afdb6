import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { SPORTS, isPositionShared } from '../../sports/sports';

function SportOption({ sport, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      aria-label={sport.label}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Icon name={sport.icon} size={24} color={isSelected ? 'accentText' : 'textMuted'} />
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'accentText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {sport.label}
      </AppText>
    </Card>
  );
}

/** Edits the form's `sport`, and warns of the positions that saving it would clear from `team`. */
export function SportField({ control, team }) {
  const { field } = useController({ control, name: 'sport' });
  const players = useSelector(state => selectTeamPlayers(state, team?.id));
  const clearedCount = players.filter(
    player => !isPositionShared(player.position, team.sport, field.value),
  ).length;

  function handleOptionPress(sportKey) {
    Keyboard.dismiss();
    field.onChange(sportKey);
  }

  return (
    <>
      <Field label="Sport">
        <View role="radiogroup" aria-label="Sport" style={styles.options}>
          {Object.entries(SPORTS).map(([sportKey, sport]) => (
            <SportOption
              key={sportKey}
              sport={sport}
              isSelected={sportKey === field.value}
              onPress={() => handleOptionPress(sportKey)}
            />
          ))}
        </View>
      </Field>
      {clearedCount > 0 && (
        <Notice
          message={`This sport has different positions. Saving clears the position of ${formatCount(clearedCount, 'player')}.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 0,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
