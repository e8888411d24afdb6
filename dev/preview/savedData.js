import { seedStorage } from '../seedStorage';

const IS_SEEDED_KEY = 'preview/isSeeded';

/** Seeds `storage` on the first visit only, so that a reload keeps edits. Null `data` seeds nothing. */
export async function seedOnFirstVisit(storage, data) {
  if (localStorage.getItem(IS_SEEDED_KEY)) {
    return;
  }
  if (data) {
    await seedStorage(storage, data);
  }
  localStorage.setItem(IS_SEEDED_KEY, 'true');
}

export function resetToSampleData() {
  localStorage.clear();
}

export function resetToFreshInstall() {
  localStorage.clear();
  localStorage.setItem(IS_SEEDED_KEY, 'true');
}
