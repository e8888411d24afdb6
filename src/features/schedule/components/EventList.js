import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/Section';
import { SPACING } from '../../../theme/theme';
import { ResultsLink } from '../../game/components/ResultsLink';
import { selectActiveGame } from '../../game/gameSelectors';
import { partitionSchedule } from '../scheduleRules';
import { useCurrentTime } from '../useCurrentTime';
import { EventRow } from './EventRow';

/** `entries` come from selectScheduleEntries. */
export function EventList({ teamId, entries, onAddPress }) {
  const navigation = useNavigation();
  const liveEventId = useSelector(state => selectActiveGame(state, teamId)?.eventId);
  const { upcoming, past } = partitionSchedule(entries, useCurrentTime());

  const upcomingHeader = (
    <>
      <SectionHeader title="Upcoming" style={styles.upcomingHeader}>
        <Button label="Add game" icon="plus" variant="accentOutline" isSmall onPress={onAddPress} />
      </SectionHeader>
      {upcoming.length === 0 && (
        <Card style={styles.row}>
          <AppText color="textMuted" isCentered>
            No games coming up. Add the next one.
          </AppText>
        </Card>
      )}
    </>
  );
  const pastHeader = (
    <>
      {past.length > 0 && <SectionHeader title="Past" style={styles.pastHeader} />}
      <ResultsLink teamId={teamId} style={styles.row} />
    </>
  );

  function renderEntry({ item: { event, game } }) {
    const routeParams = { teamId, eventId: event.id };
    return (
      <View style={styles.row}>
        <EventRow
          event={event}
          game={game}
          isLive={event.id === liveEventId}
          onPress={() => navigation.navigate('GameSetup', routeParams)}
          onEditPress={() => navigation.navigate('EventEditor', routeParams)}
        />
      </View>
    );
  }

  return (
    <SectionList
      sections={[
        { key: 'upcoming', header: upcomingHeader, data: upcoming },
        { key: 'past', header: pastHeader, data: past },
      ]}
      keyExtractor={entry => entry.event.id}
      renderSectionHeader={({ section }) => section.header}
      renderItem={renderEntry}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  upcomingHeader: { marginBottom: SPACING.sm },
  pastHeader: { marginVertical: SPACING.md },
  row: { marginBottom: SPACING.sm },
});
