const assert = require('node:assert/strict');
const { after, before, describe, it } = require('node:test');

const { startPreview } = require('./support/startPreview');

const CASES = [
  {
    title: 'accepts a labeled 44 pt control',
    html: '<div role="button" style="width: 44px; height: 44px">Play</div>',
    expectedProblems: [],
  },
  {
    title: 'reports a control under 44 pt',
    html: '<div role="button" style="width: 44px; height: 43px">Play</div>',
    expectedProblems: ['touch target 44x43 pt: "Play"'],
  },
  {
    title: 'reports a control whose only text is an icon glyph',
    html: '<div role="button" style="height: 44px">&#xF040A;</div><p>Title</p>',
    expectedProblems: ['unlabeled control: <div> at 0,0'],
  },
  {
    title: 'reports a pressable element without a role',
    html: '<div tabindex="0" style="height: 44px">Play</div>',
    expectedProblems: ['control without a role: "Play"'],
  },
  {
    title: 'reports text that extends past the screen',
    html: '<div style="width: 400px">Title</div>',
    expectedProblems: ['horizontal overflow of 10 pt: "Title"'],
  },
  {
    title: 'reports text that extends past its card',
    html: '<div style="width: 100px; background: white"><p style="width: 120px">Title</p></div>',
    expectedProblems: ['horizontal overflow of 20 pt: "Title"'],
  },
  {
    title: 'accepts wide content in a horizontal scroll view',
    html: '<div style="overflow-x: auto"><p style="width: 900px">Title</p></div>',
    expectedProblems: [],
  },
  {
    title: 'reports contrast just under 4.5:1',
    html: '<p style="color: #777">Title</p>',
    expectedProblems: ['contrast 4.48:1: "Title"'],
  },
  {
    title: 'reports contrast that opacity reduces',
    html: '<div style="opacity: 0.5"><p>Title</p></div>',
    expectedProblems: ['contrast 3.98:1: "Title"'],
  },
  {
    title: 'measures contrast against a sibling drawn behind the text',
    html: `<div style="position: absolute; inset: 0; background: black; pointer-events: none"></div>
      <p style="position: relative">Title</p>`,
    expectedProblems: ['contrast 1.00:1: "Title"'],
  },
  {
    title: 'accepts low contrast in a disabled control',
    html: '<div role="button" aria-disabled="true" style="height: 44px; color: #ccc">Play</div>',
    expectedProblems: [],
  },
  {
    title: 'reports a blank screen',
    html: '',
    expectedProblems: ['the screen shows no text'],
  },
];

describe('findScreenProblems', () => {
  let preview;
  let page;

  before(async () => {
    preview = await startPreview();
    page = await preview.openApp();
  });
  after(() => preview.stopPreview());

  for (const { title, html, expectedProblems } of CASES) {
    it(title, async () => {
      const problems = await page.evaluate(content => {
        document.body.innerHTML = `<div id="root" style="display: block">${content}</div>`;
        return window.preview.findScreenProblems();
      }, html);

      assert.deepEqual(problems, expectedProblems);
    });
  }
});
