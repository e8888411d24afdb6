import { FakePhotos } from '../../test/fakes/FakePhotos';
import { buildSampleData } from '../sampleData';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#8EC9F0"/><rect y="66" width="100" height="34" fill="#5FA85A"/>
  <ellipse cx="50" cy="102" rx="34" ry="28" fill="#1F3C88"/><circle cx="50" cy="50" r="22" fill="#C68A5E"/>
  <path d="M27 43a23 23 0 0 1 46 0h9v4H27z" fill="#1F3C88"/>
  <path d="M42 52v2M58 52v2M43 61q7 6 14 0" fill="none" stroke="#3A2314" stroke-width="3" stroke-linecap="round"/>
</svg>`;

const sampleData = buildSampleData();

function buildEditorScenario(playerId, overrides) {
  return {
    data: sampleData,
    routes: [
      { name: 'Teams' },
      { name: 'TeamDetail', params: { teamId: 'comets' } },
      { name: 'PlayerEditor', params: { teamId: 'comets', playerId } },
    ],
    ...overrides,
  };
}

function buildPhotoScenario(pickStatus, laterSteps = []) {
  return buildEditorScenario('comets-1', {
    configureServices(services) {
      services.photos = Object.assign(new FakePhotos(), {
        pickStatus,
        getPhotoUri: () => `data:image/svg+xml;base64,${btoa(PORTRAIT_SVG)}`,
      });
    },
    steps: [{ press: 'Add photo' }, { press: 'Take a photo' }, { waitMs: 500 }, ...laterSteps],
  });
}

export const playerScenarios = {
  'player-editor-new': buildEditorScenario(undefined),
  'player-editor-existing': buildEditorScenario('comets-1', {
    steps: [{ fill: 'Say the name like this', text: 'Ah-REE-ah Del-GAH-doh' }],
  }),
  'player-editor-invalid': buildEditorScenario(undefined, {
    steps: [{ fill: 'Number', text: '#7' }, { press: 'Save' }],
  }),
  'player-editor-add-another': buildEditorScenario(undefined, {
    steps: [{ fill: 'First name', text: 'Noor' }, { press: 'Save and add another' }],
  }),
  'player-editor-position': buildEditorScenario('comets-1', {
    steps: [{ press: 'Position: Shortstop' }],
  }),
  'player-editor-song-missing': buildEditorScenario('comets-5'),
  'player-editor-announcer-preview': buildEditorScenario('comets-11', {
    steps: [{ press: 'Preview' }],
  }),
  'player-editor-announcer-locked': buildEditorScenario('comets-1', {
    data: buildSampleData({ entitlement: { tier: 'pro' } }),
  }),
  'player-editor-read-only': buildEditorScenario('comets-4', {
    data: buildSampleData({ entitlement: { tier: 'free' } }),
  }),
  'player-editor-delete': buildEditorScenario('comets-1', { steps: [{ press: 'Delete player' }] }),
  'player-editor-discard': buildEditorScenario('comets-1', {
    steps: [{ fill: 'Number', text: '8' }, { press: 'Go back' }],
  }),

  'player-photo-options': buildPhotoScenario('picked', [{ press: 'Change photo' }]),
  'player-photo-roster': buildPhotoScenario('picked', [{ press: 'Save' }]),
  'player-photo-permission-denied': buildPhotoScenario('permissionDenied'),
  'player-photo-no-camera': buildPhotoScenario('noCamera'),
  'player-photo-failed': buildPhotoScenario('failed'),
};
