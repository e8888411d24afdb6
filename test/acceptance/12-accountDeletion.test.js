import {
  WELCOME_TITLE,
  confirmDeletion,
  findHeading,
  renderSignedInOverHttp,
  signInByEmail,
  waitForSync,
} from '../accountSteps';
import { buildTeam } from '../builders';
import { pressControl } from '../renderApp';

test('returns to Welcome after account deletion, and has no teams at the next sign-in', async () => {
  const { store, backend } = await renderSignedInOverHttp({
    teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Otters' })],
  });
  await pressControl('Account');

  await confirmDeletion();

  expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
  expect(backend.accountsByEmail.size).toBe(0);

  await signInByEmail();

  expect(await findHeading('Create your first team')).toBeOnTheScreen();
  await waitForSync(store);
});
