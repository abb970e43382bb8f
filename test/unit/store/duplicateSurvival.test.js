import fc from 'fast-check';
import { groupBy } from 'lodash-es';
import { compareCopies } from '../../../src/domain/duplicates/compareCopies';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import {
  selectCopyLookup,
  selectOpenGroups,
} from '../../../src/store/duplicates/duplicateSelectors';
import {
  applyBulkResolution,
  prepareBulkResolution,
  resolveGroup,
  undoResolution,
} from '../../../src/store/duplicates/resolveDuplicates';
import { createSong } from '../../support/createSong';
import { createScannedApp } from '../../support/duplicateFixtures';

const RUN_OPTIONS = { seed: 20260615, numRuns: 150 };

const songsArbitrary = fc
  .array(
    fc.record({
      baseTitle: fc.constantFrom('Harbour', 'Lamplight'),
      tag: fc.constantFrom('', '', ' (Live)'),
      durationMs: fc.constantFrom(200000, 201500, 203000),
      playCount: fc.nat(3),
    }),
    { minLength: 3, maxLength: 9 },
  )
  .map(rows =>
    rows.map(({ baseTitle, tag, ...fields }, index) =>
      createSong(`s${index}`, { title: baseTitle + tag, album: baseTitle, ...fields }),
    ),
  );

const getItem = (items, index) => items[index % items.length];

/** Every comparison and plan ever shown stays available, so that outdated ones are resolved too. */
async function collectChoices({ app, comparisons, plans }) {
  await app.waitUntilIdle();
  const { identical, alternate } = app.select(selectOpenGroups);
  [...identical, ...alternate].forEach(group => {
    const { copies } = compareCopies(group, app.select(selectCopyLookup));
    comparisons.push(copies.map(copy => copy.song.id));
  });
  plans.push(await app.dispatch(prepareBulkResolution()));
}

const OPERATIONS = {
  async resolve({ app, comparisons, resolutions }, index, copyIndex) {
    const songIds = getItem(comparisons, index);
    if (songIds) {
      const keepSongId = getItem(songIds, copyIndex);
      resolutions.push(await app.dispatch(resolveGroup({ songIds, keepSongId })));
    }
  },
  async resolveInBulk({ app, plans, resolutions }, index) {
    resolutions.push(await app.dispatch(applyBulkResolution(getItem(plans, index))));
  },
  undoResolution: ({ app, resolutions }, index) =>
    resolutions.length > 0 && app.dispatch(undoResolution(getItem(resolutions, index))),
  undoSong: ({ app, songs }, index) =>
    app.dispatch(undoDecisions({ songIds: [getItem(songs, index).id] })),
  commit: ({ app }) => app.dispatch(commitDecisions()),
};

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom('resolve', 'resolve', ...Object.keys(OPERATIONS)),
    fc.nat(99),
    fc.nat(9),
  ),
  { minLength: 4, maxLength: 20 },
);

test('leaves a copy of every song after any resolutions, undos and commits', async () => {
  const property = fc.asyncProperty(songsArbitrary, stepsArbitrary, async (songs, steps) => {
    const app = await createScannedApp({ songs });
    const context = { app, songs, comparisons: [], plans: [], resolutions: [] };
    const isRemaining = song => app.getDecision(song.id)?.type !== 'sortOut';

    for (const [name, ...indexes] of steps) {
      await collectChoices(context);
      await OPERATIONS[name](context, ...indexes);

      Object.values(groupBy(songs, 'album')).forEach(copies => {
        expect(copies.some(isRemaining)).toBe(true);
      });
    }
  });

  await fc.assert(property, RUN_OPTIONS);
});
