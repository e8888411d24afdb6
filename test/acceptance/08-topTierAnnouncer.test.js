import { buildPlayer, buildTeam } from '../builders';
import { pressControl, renderApp } from '../renderApp';

test('speaks the pronunciation when Preview is pressed on the top tier', async () => {
  const { services } = await renderApp({
    data: {
      entitlement: { tier: 'allstar' },
      teams: [buildTeam({ name: 'Comets' })],
      players: [buildPlayer({ jersey: 7, announceEnabled: true, pronunciation: 'Ah-REE-ah' })],
    },
  });
  await pressControl(/^Comets/);
  await pressControl(/^Aria Delgado/);

  await pressControl('Preview');

  expect(services.textToSpeech.getAudibleText()).toBe('Now batting, number 7, Ah-REE-ah');
});
