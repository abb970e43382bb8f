import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { selectDecision } from '../../src/store/decisions/decisionSelectors';
import { selectPreview } from '../../src/store/preview/previewSlice';
import { createCopy, createIsrcPair, createLiveCopy } from '../support/duplicateFixtures';
import { pressElement, relaunchApp, renderApp } from '../support/renderApp';

const ROUTES = [{ name: 'Duplicates' }];

const createPair = fields => [createCopy('a', { isLossless: true }), createCopy('b', fields)];

async function renderDuplicates({ songs = createPair(), playlists = [], ...fields } = {}) {
  const library = () => ({ songs, playlists });
  const app = await renderApp({ isPro: true, routes: ROUTES, library, ...fields });
  return { ...app, getDecision: songId => selectDecision(app.store.getState(), songId) };
}

const findCopy = async songId => within(await screen.findByTestId(`duplicate-copy-${songId}`));

test('acceptance check 10: keeping one of two songs with the same ISRC sorts out the other', async () => {
  const { getDecision } = await renderDuplicates({ songs: createIsrcPair() });
  expect(await screen.findAllByTestId('identical-group')).toHaveLength(1);

  await pressElement('keep-best-copy-button');

  expect(await screen.findByText('Library looks clean')).toBeOnTheScreen();
  expect(getDecision('x')).toMatchObject({ type: 'keep', state: 'pending' });
  expect(getDecision('y')).toMatchObject({ type: 'sortOut', state: 'pending' });
});

test('marks the best copy with its reason', async () => {
  await renderDuplicates();

  const bestCopy = await findCopy('a');

  expect(bestCopy.getByText('Best')).toBeOnTheScreen();
  expect(bestCopy.getByText('Highest quality')).toBeOnTheScreen();
});

test('keeps a copy other than the best', async () => {
  const { getDecision } = await renderDuplicates();

  await pressElement('keep-other-copy-button');

  await waitFor(() => expect(getDecision('a')).toMatchObject({ type: 'sortOut' }));
});

test('says that an extra copy is loved and in a playlist', async () => {
  const playlists = [{ id: 'p1', name: 'Morning', songIds: ['b'] }];
  await renderDuplicates({ songs: createPair({ loved: true }), playlists });

  const extraCopy = await findCopy('b');

  expect(extraCopy.getByText('Extra copy · Loved')).toBeOnTheScreen();
  expect(extraCopy.getByText('In 1 playlist')).toBeOnTheScreen();
});

test('refers to the only sorted-out copy as "It"', async () => {
  const playlists = [{ id: 'p1', name: 'Morning', songIds: ['b'] }];
  await renderDuplicates({ playlists });

  await pressElement('keep-best-copy-button');

  expect(await screen.findByText('1 copy sorted out. It is in a playlist.')).toBeOnTheScreen();
});

test('labels missing values as unknown', async () => {
  const missingFields = {
    releaseYear: null,
    playCount: null,
    dateAddedAt: null,
    bitrateKbps: null,
  };
  await renderDuplicates({ songs: createPair(missingFields) });

  expect((await findCopy('b')).getAllByText('Unknown')).toHaveLength(4);
});

test('omits play counts on Android', async () => {
  await renderDuplicates({ platform: 'android' });

  expect((await findCopy('a')).queryByText('Plays')).toBeNull();
});

test('opens on the alternate versions when there is no identical group', async () => {
  await renderDuplicates({ songs: [createCopy('a'), createLiveCopy('live')] });

  expect((await findCopy('live')).getByText('Live')).toBeOnTheScreen();
});

test('previews a copy when its card is pressed', async () => {
  const { store } = await renderDuplicates();

  await pressElement('preview-copy-button');

  await waitFor(() =>
    expect(selectPreview(store.getState())).toMatchObject({ songId: 'a', status: 'playing' }),
  );
});

test('ignores a second tap that lands on the next group', async () => {
  const nextPair = ['c', 'd'].map(id => createCopy(id, { title: 'Lamplight' }));
  const { getDecision } = await renderDuplicates({ songs: [...createPair(), ...nextPair] });
  const buttons = await screen.findAllByTestId('keep-best-copy-button');

  await act(async () => buttons.forEach(button => fireEvent.press(button)));

  expect(['b', 'd'].map(songId => getDecision(songId)?.type)).toEqual(['sortOut', undefined]);
});

test('returns the group on Undo', async () => {
  await renderDuplicates();
  await pressElement('keep-best-copy-button');
  await screen.findByText('Library looks clean');

  await pressElement('snackbar-action');

  expect(await screen.findByTestId('identical-group')).toBeOnTheScreen();
});

test('remembers "Keep both" after a relaunch', async () => {
  const { services } = await renderDuplicates();
  await pressElement('keep-all-button');
  await screen.findByText('Library looks clean');

  await relaunchApp(services, { routes: ROUTES });

  expect(await screen.findByText('Show 1 group you kept')).toBeOnTheScreen();
});

test('records nothing in bulk before the confirmation', async () => {
  const { getDecision } = await renderDuplicates();

  await pressElement('bulk-resolve-button');

  expect(await screen.findByText('Keep the best in 1 group?')).toBeOnTheScreen();
  expect(getDecision('b')).toBeUndefined();
});

test('sorts out the extra copies in bulk after the confirmation', async () => {
  const { getDecision } = await renderDuplicates();
  await pressElement('bulk-resolve-button');

  await pressElement('confirm-bulk-button');

  await screen.findByText('Library looks clean');
  expect(getDecision('b')).toMatchObject({ type: 'sortOut' });
});

test('finishes an offline scan on reconnect', async () => {
  const beforeStart = ({ networkMonitor }) => networkMonitor.setConnected(false);
  const { services } = await renderDuplicates({ songs: createIsrcPair(), beforeStart });
  await screen.findByText('No matches by title');

  await act(async () => services.networkMonitor.setConnected(true));

  expect(await screen.findByTestId('identical-group')).toBeOnTheScreen();
});

test('leads to the Paywall when isPro is false', async () => {
  await renderDuplicates({ isPro: false });

  await pressElement('unlock-duplicates-button');

  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
});
