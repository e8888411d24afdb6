const POLL_INTERVAL_MS = 50;
const STABLE_POLL_COUNT = 4;
// A progress bar or a pulsing skeleton row never stops changing.
const MAX_POLL_COUNT = 16;

function hasFiniteAnimation() {
  return document
    .getAnimations()
    .some(
      ({ playState, effect }) =>
        playState === 'running' && effect.getTiming().iterations !== Infinity,
    );
}

/** Resolves when the DOM has stopped changing and the CSS transitions have ended. */
export async function waitForStableScreen() {
  let stablePollCount = 0;
  const observer = new MutationObserver(() => {
    stablePollCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  for (
    let pollCount = 0;
    pollCount < MAX_POLL_COUNT && stablePollCount < STABLE_POLL_COUNT;
    pollCount += 1
  ) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    stablePollCount = hasFiniteAnimation() ? 0 : stablePollCount + 1;
  }
  observer.disconnect();
}
