import { buildPlayer } from '../../../test/builders';
import { buildPlayerDraft, buildPlayerFormValues, playerSchema } from './playerForm';

const buildFormValues = overrides => ({
  ...buildPlayerFormValues(null, null),
  firstName: 'Noor',
  ...overrides,
});

const validateForm = (overrides, teammates = []) =>
  playerSchema.validateSync(buildFormValues(overrides), { context: { teammates } });

describe('jersey', () => {
  test.each([
    ['7', 7],
    ['#7', 7],
    ['07', 7],
    [' # 7 ', 7],
    ['７', 7],
    ['0', 0],
    ['00', 0],
    ['99', 99],
    ['', null],
    ['  ', null],
  ])('parses %j as %j', (jersey, expectedJersey) => {
    expect(validateForm({ jersey }).jersey).toBe(expectedJersey);
  });

  test.each(['100', '-1', '7.5', '1 2', '1e1', '#', 'seven'])('rejects %j', jersey => {
    expect(() => validateForm({ jersey })).toThrow('Enter a number from 0 to 99.');
  });

  test.each([0, 7])('names the teammate who has %i', jersey => {
    expect(() => validateForm({ jersey: `0${jersey}` }, [buildPlayer({ jersey })])).toThrow(
      `Aria Delgado already has number ${jersey}.`,
    );
  });

  test("does not interpolate a teammate's name", () => {
    const teammate = buildPlayer({ firstName: '${path}', lastName: null });
    expect(() => validateForm({ jersey: '7' }, [teammate])).toThrow(
      '${path} already has number 7.',
    );
  });

  test('may be absent for several players', () => {
    expect(validateForm({ jersey: '' }, [buildPlayer({ jersey: null })]).jersey).toBeNull();
  });
});

describe('text fields', () => {
  test.each([
    ['  Mary   Kate ', 'Mary Kate'],
    ['Zoë', 'Zoë'],
    ['D’Andre', 'D’Andre'],
    ['翔平', '翔平'],
    ['نور', 'نور'],
  ])('parse the name %j as %j', (firstName, expectedName) => {
    expect(validateForm({ firstName }).firstName).toBe(expectedName);
  });

  test('reject a blank firstName', () => {
    expect(() => validateForm({ firstName: '  ' })).toThrow('Enter a first name.');
  });

  test.each([
    ['firstName', 30],
    ['lastName', 30],
    ['pronunciation', 60],
  ])('limit %s to %i characters', (fieldName, maxLength) => {
    expect(validateForm({ [fieldName]: 'a'.repeat(maxLength) })[fieldName]).toHaveLength(maxLength);
    expect(() => validateForm({ [fieldName]: 'a'.repeat(maxLength + 1) })).toThrow(
      `Use ${maxLength} characters or fewer.`,
    );
  });
});

test('buildPlayerDraft reads an invalid jersey as none', () => {
  expect(buildPlayerDraft(buildFormValues({ jersey: '123' })).jersey).toBeNull();
});
