import path from 'node:path';
import { chunk, escape } from 'lodash-es';

const SCREENSHOTS_PER_SHEET = 8;
const COLUMN_COUNT = 4;

function renderSheet(screenshots, width) {
  const figures = screenshots.map(
    ({ label, image }) => `
      <figure>
        <figcaption>${escape(label)}</figcaption>
        <img width="${width}" src="data:image/png;base64,${image.toString('base64')}">
      </figure>`,
  );
  return `
    <style>
      main {
        display: inline-grid;
        grid-template-columns: repeat(${Math.min(COLUMN_COUNT, screenshots.length)}, ${width}px);
        gap: 20px;
        padding: 20px;
        background: #4a443e;
      }
      figure { margin: 0; }
      figcaption { margin-bottom: 8px; color: #fff; font: 600 16px sans-serif; }
      img { display: block; border-radius: 28px; }
    </style>
    <main>${figures.join('')}</main>`;
}

/** Writes `screenshots` (`{ label, image }`) side by side and returns the paths of the sheets. */
export async function writeContactSheets({ browser, screenshots, width, outputDirectory }) {
  const page = await browser.newPage();
  const sheetPaths = [];
  for (const sheetScreenshots of chunk(screenshots, SCREENSHOTS_PER_SHEET)) {
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(renderSheet(sheetScreenshots, width));
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
