let nowSpy;

afterEach(() => nowSpy?.mockRestore());

/** Moves `Date.now()` by `durationMs` and freezes it until the test ends. Fires no timer. */
export function advanceClock(durationMs) {
  nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}
