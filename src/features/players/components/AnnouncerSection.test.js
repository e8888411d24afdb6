import { screen } from '@testing-library/react-native';

import { buildTeam } from '../../../../test/builders';
import { pressControl, typeText } from '../../../../test/renderApp';
import { listRecords, purchaseTier, renderPlayerEditor } from '../../../../test/rosterSupport';

const TOGGLE_LABEL = 'Announce before the song';
const PRONUNCIATION_LABEL = 'Say the name like this';

async function renderNamedDraft({ tier = 'allstar', sport = 'baseball' } = {}) {
  const application = await renderPlayerEditor({
    data: { teams: [buildTeam({ sport })], entitlement: { tier } },
  });
  await typeText('First name', 'Noor');
  return application;
}

test('is on for a new player on the top tier', async () => {
  await renderNamedDraft();
  expect(screen.getByRole('switch', { name: TOGGLE_LABEL })).toBeChecked();
});

test("shows the sentence with the sport's verb and the parsed jersey", async () => {
  await renderNamedDraft({ sport: 'volleyball' });
  await typeText('Number', '#07');
  expect(screen.getByText('“Now serving, number 7, Noor”')).toBeOnTheScreen();
});

test('previews a pronunciation that is not saved yet', async () => {
  const { services } = await renderNamedDraft();
  await typeText(PRONUNCIATION_LABEL, 'NOO-er');

  await pressControl('Preview');

  expect(services.textToSpeech.getAudibleText()).toBe('Now batting, NOO-er');
});

test('Stop ends the preview', async () => {
  const { services } = await renderNamedDraft();
  await pressControl('Preview');

  await pressControl('Stop');

  expect(services.textToSpeech.getAudibleText()).toBeNull();
});

test('disables Preview while the name is blank', async () => {
  await renderNamedDraft();
  await typeText('First name', ' ');
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('saves the toggle and the pronunciation', async () => {
  const { store } = await renderNamedDraft();
  await pressControl(TOGGLE_LABEL, 'switch');
  await typeText(PRONUNCIATION_LABEL, ' NOO-er ');

  await pressControl('Save');

  expect(listRecords(store, 'players')).toMatchObject([
    { announceEnabled: false, pronunciation: 'NOO-er' },
  ]);
});

test.each(['free', 'pro'])('has no controls on the %s tier', async tier => {
  await renderNamedDraft({ tier });
  expect(screen.queryByLabelText(PRONUNCIATION_LABEL)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
});

test('unlocks after a purchase, with the draft intact', async () => {
  await renderNamedDraft({ tier: 'pro' });
  await pressControl('Unlock the announcer with All-Star');

  await purchaseTier('All-Star');

  expect(screen.getByText('“Now batting, Noor”')).toBeOnTheScreen();
});
