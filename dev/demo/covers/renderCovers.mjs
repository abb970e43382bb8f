// Rewrites coverUrls.json: `node dev/demo/covers/renderCovers.mjs`. Needs Chromium and ImageMagick.
// The covers are stored as data URIs because those load alike in Metro, Vite and Jest.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { zip } from 'lodash-es';
import { chromium } from 'playwright-core';
import { PALETTES } from './palettes.mjs';
import * as patternCompositions from './patternCompositions.mjs';
import * as sceneCompositions from './sceneCompositions.mjs';
import { drawRectangle, joinElements, transformElements } from './shapes.mjs';

const COVER_SIZE_PX = 720;
const VARIANT_COUNT = 4;
const COLOR_COUNT = 16;
const COMPOSITIONS = zip(
  Object.values(sceneCompositions),
  Object.values(patternCompositions),
).flat();

function drawCover(coverIndex) {
  const variant = Math.floor(coverIndex / COMPOSITIONS.length);
  const drawComposition = COMPOSITIONS[coverIndex % COMPOSITIONS.length];
  const [background, primary, secondary, accent, highlight] =
    PALETTES[coverIndex % PALETTES.length];
  const elements = joinElements(
    drawRectangle(0, 0, 100, 100, background),
    transformElements(
      variant % 2 ? 'translate(100 0) scale(-1 1)' : '',
      drawComposition({ background, primary, secondary, accent, highlight }, variant),
    ),
  );
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${elements}</svg>`;
}

function reduceColors(png) {
  const options = ['+dither', '-colors', String(COLOR_COUNT), '-strip', '-quality', '90'];
  return execFileSync('convert', ['png:-', ...options, 'png8:-'], { input: png });
}

async function renderCovers() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage({ viewport: { width: COVER_SIZE_PX, height: COVER_SIZE_PX } });
  const coverUrls = [];
  for (let coverIndex = 0; coverIndex < COMPOSITIONS.length * VARIANT_COUNT; coverIndex += 1) {
    await page.setContent(drawCover(coverIndex));
    const png = reduceColors(await page.screenshot());
    coverUrls.push(`data:image/png;base64,${png.toString('base64')}`);
  }
  await browser.close();
  const json = JSON.stringify(coverUrls, null, 2);
  writeFileSync(new URL('coverUrls.json', import.meta.url), `${json}\n`);
}

renderCovers();
