import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dragCard, getVisibleByTestId, reloadPreview, setUpPreview } from '../support/browser.mjs';

const openPreview = setUpPreview();

const clickElement = (page, testId) => getVisibleByTestId(page, testId).first().click();
const readText = (page, testId) => getVisibleByTestId(page, testId).innerText();
const readCardTitle = page =>
  page.getByTestId('swipe-card').getByTestId('card-heading').innerText();

async function completeOnboarding(page) {
  const allowButton = getVisibleByTestId(page, 'allow-access-button');
  await getVisibleByTestId(page, 'onboarding-next').waitFor();
  while (!(await allowButton.isVisible())) {
    await clickElement(page, 'onboarding-next');
  }
  await allowButton.click();
}

async function sortAndCommit(page) {
  await completeOnboarding(page);
  await clickElement(page, 'resume-card');
  const titles = [];
  for (const direction of ['left', 'right', 'left']) {
    titles.push((await readCardTitle(page)).split('\n')[0]);
    await dragCard(page, direction);
    await page.getByText(new RegExp(`Review ${titles.length} decision`)).waitFor();
  }
  await clickElement(page, 'review-button');
  await clickElement(page, 'commit-button');
  await clickElement(page, 'confirm-button');
  await getVisibleByTestId(page, 'commit-result').waitFor();
  return titles;
}

// Every test here also fails on a console warning or a request to another host.
test('drags cards from onboarding through to a commit', async () => {
  const page = await openPreview();

  await sortAndCommit(page);

  assert.match(await readText(page, 'commit-result'), /2 songs sorted out/);
});

test('writes no song title to the console', async () => {
  const page = await openPreview();
  const messages = [];
  page.on('console', message => messages.push(message.text()));

  const titles = await sortAndCommit(page);

  assert.deepEqual(
    titles.filter(title => messages.some(message => message.includes(title))),
    [],
  );
});

test('keeps decisions and usage across a reload', async () => {
  const page = await openPreview();
  await sortAndCommit(page);

  await reloadPreview(page);

  assert.equal(await readText(page, 'unreviewed-count'), '497');
  assert.equal(await readText(page, 'remaining-actions'), '22 left');
});

test('springs a card back from a short drag', async () => {
  const page = await openPreview({ scenario: 'swipe-first-card' });
  const card = getVisibleByTestId(page, 'swipe-card');
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 25, y + height / 2, { steps: 6 });
  await page.mouse.up();

  await card.hover();
  assert.equal(Math.round((await card.boundingBox()).x), Math.round(x));
});

test('returns to the same card after buying Pro at the daily limit', async () => {
  const page = await openPreview({ scenario: 'swipe-limit-reached' });
  const title = await readCardTitle(page);
  await dragCard(page, 'left');

  await clickElement(page, 'purchase-button');

  await getVisibleByTestId(page, 'swipe-card').hover();
  assert.equal(await readCardTitle(page), title);
});

test('counts each of ten quick taps on Keep', async () => {
  const page = await openPreview({ scenario: 'swipe-first-card' });
  await getVisibleByTestId(page, 'keep-button').hover();

  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
  }

  assert.equal(await readText(page, 'review-button'), 'Review 10 decisions');
});
