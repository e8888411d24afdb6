import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/Toggle';
import { SPACING } from '../../../theme/theme';
import { selectFeatureRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { buildAnnouncementText } from '../../playback/announcement';
import { usePreviewPlayback } from '../../playback/usePreviewPlayback';

const PREVIEW_ID = 'announcer';

function AnnouncerCard({ control, draft, sport }) {
  const { field } = useController({ control, name: 'announceEnabled' });
  const { activePreviewId, togglePreview } = usePreviewPlayback();
  const isPreviewing = activePreviewId === PREVIEW_ID;
  const hasName = Boolean(draft.firstName || draft.pronunciation);
  const announcementText = buildAnnouncementText(draft, sport);

  return (
    <Card style={styles.card}>
      <ToggleRow label="Announce before the song" value={field.value} onChange={field.onChange} />
      <FormTextField
        control={control}
        name="pronunciation"
        label="Say the name like this"
        placeholder="Optional, like Ah-REE-ah"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.previewRow}>
        <AppText variant="caption" color="textMuted" style={styles.sentence}>
          {hasName ? `“${announcementText}”` : 'Enter a name to hear the introduction.'}
        </AppText>
        <Button
          label={isPreviewing ? 'Stop' : 'Preview'}
          icon={isPreviewing ? 'stop' : 'bullhorn'}
          variant={isPreviewing ? 'primary' : 'accentOutline'}
          isSmall
          disabled={!hasName}
          style={styles.previewButton}
          onPress={() => togglePreview({ previewId: PREVIEW_ID, announcementText })}
        />
      </View>
    </Card>
  );
}

export function AnnouncerSection(cardProps) {
  const openPlans = useOpenPlans();
  const restriction = useSelector(state => selectFeatureRestriction(state, 'announcer'));
  return (
    <Section title="Announcer">
      {restriction ? (
        <RowCard
          aria-label="Unlock the announcer with All-Star"
          title="Unlock with All-Star"
          subtitle="A stadium introduction, with the name said right."
          left={<Badge icon="lock" />}
          onPress={() => openPlans(restriction)}
        />
      ) : (
        <AnnouncerCard {...cardProps} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.sm },
  previewRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sentence: { flex: 1 },
  previewButton: { minWidth: 104 },
});
