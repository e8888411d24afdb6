import { BILLING_OUTCOMES } from '../FakeBilling';
import { scenarios } from '../scenarios';
import { resetToFreshInstall, resetToSampleData } from './savedData';

function getControl(id) {
  return window.parent.document.getElementById(id);
}

function openPreview(scenarioName) {
  window.parent.location.assign(scenarioName ? `/?scenario=${scenarioName}` : '/');
}

function connectResetButton(id, resetData) {
  getControl(id).addEventListener('click', () => {
    resetData();
    openPreview();
  });
}

function connectSelect(id, { values, selectedValue, onChange }) {
  const select = getControl(id);
  select.append(...values.map(value => new Option(value, value, false, value === selectedValue)));
  select.addEventListener('change', () => onChange(select.value));
}

/** Activates the controls of public/index.html, the parent of the app's iframe. */
export function connectControlPanel({ billing, scenarioName }) {
  connectResetButton('sample-data-button', resetToSampleData);
  connectResetButton('fresh-install-button', resetToFreshInstall);
  connectSelect('scenario-select', {
    values: Object.keys(scenarios).sort(),
    selectedValue: scenarioName,
    onChange: openPreview,
  });
  connectSelect('billing-select', {
    values: BILLING_OUTCOMES,
    onChange: outcome => billing.setOutcome(outcome),
  });
  getControl('controls').disabled = false;
}
