import path from 'node:path';
import { createMonitoredPage, launchBrowser, waitUntilStarted } from '../automation/browser.mjs';
import { startPreviewServer } from '../automation/previewServer.mjs';
import { formatLabel, parseOptions } from './parseOptions.mjs';
import { waitUntilSettled } from './waitUntilSettled.mjs';
import { writeContactSheets } from './writeContactSheets.mjs';

const OUTPUT_DIRECTORY = '.screenshots';

function reportProblems(label, problems) {
  for (const problem of problems) {
    console.error(`${label}: ${problem}`);
    process.exitCode = 1;
  }
}

async function findScenarioNames(page, namePrefixes) {
  const allNames = await page.evaluate(() => window.preview.listScenarioNames());
  if (namePrefixes.length === 0) {
    return allNames;
  }
  const unmatchedPrefix = namePrefixes.find(
    prefix => !allNames.some(name => name.startsWith(prefix)),
  );
  if (unmatchedPrefix) {
    throw new Error(`No scenario name starts with prefix=${unmatchedPrefix}`);
  }
  return allNames.filter(name => namePrefixes.some(prefix => name.startsWith(prefix)));
}

// Restarting the app inside one page avoids loading its modules again for every screenshot.
async function showScenario(page, { scenarioName, themeName, fontScale }) {
  const query = `insets&silent&scenario=${scenarioName}&theme=${themeName}&fontScale=${fontScale}`;
  await page.evaluate(nextQuery => window.preview.restart(nextQuery), query);
  await waitUntilStarted(page);
}

async function captureScenarios(browser, serverUrl, options) {
  const { namePrefixes, themeNames, viewport, deviceScaleFactor, fontScale } = options;
  const { page, consoleProblems } = await createMonitoredPage(browser, {
    viewport,
    deviceScaleFactor,
  });
  await page.goto(`${serverUrl}?insets&silent`);
  await waitUntilStarted(page).finally(() => reportProblems('startup', consoleProblems.splice(0)));

  const screenshots = [];
  for (const scenarioName of await findScenarioNames(page, namePrefixes)) {
    for (const themeName of themeNames) {
      const label = formatLabel({ scenarioName, themeName, viewport, fontScale });
      const filePath = path.join(OUTPUT_DIRECTORY, `${label}.png`);
      await showScenario(page, { scenarioName, themeName, fontScale }).catch(error =>
        reportProblems(label, [error.message]),
      );
      await waitUntilSettled(page);
      screenshots.push({ label, image: await page.screenshot({ path: filePath }) });
      console.log(filePath);
      reportProblems(label, consoleProblems.splice(0));
    }
  }
  await page.close();
  return screenshots;
}

const options = parseOptions(process.argv.slice(2));
const [server, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);
try {
  const screenshots = await captureScenarios(browser, server.url, options);
  if (options.writesSheets) {
    const sheetPaths = await writeContactSheets({
      browser,
      screenshots,
      width: options.viewport.width,
      outputDirectory: OUTPUT_DIRECTORY,
    });
    console.log(sheetPaths.join('\n'));
  }
} finally {
  await Promise.all([browser.close(), server.close()]);
}
