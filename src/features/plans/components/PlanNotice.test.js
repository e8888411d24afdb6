import { screen } from '@testing-library/react-native';

import { findHeading } from '../../../../test/accountSteps';
import { USER, buildSignedInOptions } from '../../../../test/accountSupport';
import { advanceClock } from '../../../../test/advanceClock';
import { DAY_MS, buildDate, buildEntitlement, buildTeam } from '../../../../test/builders';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

const OVERDUE_TITLE = 'Connect once to confirm your plan';

const renderTeams = (cacheAgeDays, data) =>
  renderApp(
    buildSignedInOptions({
      data: { teams: [buildTeam()], entitlement: { checkedAt: buildDate(-cacheAgeDays) }, ...data },
    }),
  );

test('appears when the app returns to the foreground in the last two offline days', async () => {
  const { services } = await renderTeams(4);
  expect(screen.queryByText(/confirm your plan/)).toBeNull();
  advanceClock(2 * DAY_MS);

  await performAction(() => services.appLifecycle.emitEvent({ isForeground: true }));

  expect(screen.getByText('Connect soon to confirm your plan')).toBeOnTheScreen();
});

describe('after 7 offline days', () => {
  test('a restriction asks to connect instead of opening Plans', async () => {
    await renderTeams(8);

    await pressControl('Add team');

    expect(await findHeading(OVERDUE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Plans', { includeHiddenElements: true })).toBeNull();
  });

  test('Retry removes the notice once the server answers', async () => {
    const { services } = await renderTeams(8);
    services.api.getEntitlement.mockResolvedValue({ data: buildEntitlement() });

    await pressControl('Retry');

    expect(screen.getByText('Plan confirmed')).toBeOnTheScreen();
    expect(screen.queryByText(OVERDUE_TITLE)).toBeNull();
  });

  test('Retry reports that the server is still unreachable', async () => {
    await renderTeams(8);
    await pressControl('Retry');
    expect(screen.getByText('Still can’t connect')).toBeOnTheScreen();
  });

  test('leads to sign-in when the session has expired', async () => {
    await renderTeams(8, { account: { status: 'local', user: USER } });
    await pressControl('Sign in');
    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });
});
