const fs = require('node:fs');

const SHEET_STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #777 }
  figure { margin: 0; color: white; font: 13px/2 sans-serif }
  img { display: block; border-radius: 20px }
`;

/** Saves the pictures of one scenario side by side. */
async function saveSheet(page, captures, sheetPath) {
  const figures = captures.map(({ variant, imagePath }) => {
    const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
    return `<figure>${variant.name}<img width="${variant.viewport.width}" src="${source}"></figure>`;
  });
  const sheetPage = await page.context().newPage();
  await sheetPage.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  await sheetPage.locator('body').screenshot({ path: sheetPath, scale: 'css' });
  await sheetPage.close();
}

module.exports = { saveSheet };
