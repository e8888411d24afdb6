import { accountScenarios } from './accountScenarios';
import { gameScenarios } from './gameScenarios';
import { lineupScenarios } from './lineupScenarios';
import { planScenarios } from './planScenarios';
import { playerScenarios } from './playerScenarios';
import { scheduleScenarios } from './scheduleScenarios';
import { songScenarios } from './songScenarios';
import { storageScenarios } from './storageScenarios';
import { teamScenarios } from './teamScenarios';
import { trimmerScenarios } from './trimmerScenarios';

/** Every screen and state by name. docs/development.md describes the fields of a scenario. */
export const scenarios = {
  ...accountScenarios,
  ...gameScenarios,
  ...lineupScenarios,
  ...planScenarios,
  ...playerScenarios,
  ...scheduleScenarios,
  ...songScenarios,
  ...storageScenarios,
  ...teamScenarios,
  ...trimmerScenarios,
};
