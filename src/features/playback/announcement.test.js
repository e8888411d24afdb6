import { buildPlayer } from '../../../test/builders';
import { buildAnnouncementText } from './announcement';

test.each([
  ['the full name', {}, 'Now batting, number 7, Aria Delgado'],
  ['only the first name', { lastName: null }, 'Now batting, number 7, Aria'],
  ['the pronunciation', { pronunciation: 'Ah-REE-ah' }, 'Now batting, number 7, Ah-REE-ah'],
  [
    'the name if pronunciation is blank',
    { pronunciation: ' ' },
    'Now batting, number 7, Aria Delgado',
  ],
  ['jersey 0', { jersey: 0 }, 'Now batting, number 0, Aria Delgado'],
  ['no number if jersey is null', { jersey: null }, 'Now batting, Aria Delgado'],
])('announces %s', (_description, overrides, expectedText) => {
  expect(buildAnnouncementText(buildPlayer(overrides), 'baseball')).toBe(expectedText);
});

test.each([
  ['softball', 'Now batting'],
  ['kickball', 'Now kicking'],
  ['volleyball', 'Now serving'],
  ['basketball', 'Now playing'],
  ['soccer', 'Now playing'],
  ['hockey', 'Now skating'],
  ['other', 'Now playing'],
])('starts a %s announcement with "%s"', (sport, expectedPrefix) => {
  expect(buildAnnouncementText(buildPlayer(), sport)).toBe(
    `${expectedPrefix}, number 7, Aria Delgado`,
  );
});
