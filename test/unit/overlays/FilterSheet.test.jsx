import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { EMPTY_FILTER } from '../../../src/domain/filters/songFilter';
import { ALL_SONGS_SOURCE } from '../../../src/domain/library/songSources';
import { createSong } from '../../support/createSong';
import { pressElement } from '../../support/renderApp';
import { expectListedSongIds, renderSongList } from '../../support/renderSongList';

const SONGS = [
  createSong('s0', { genres: ['Jazz'], releaseYear: 1961, playCount: 0 }),
  createSong('s1', { genres: ['Pop'], releaseYear: 1965, playCount: 4 }),
  createSong('s2', { genres: ['Pop'], releaseYear: 2012, playCount: 250 }),
];

const JAZZ_FILTER = { ...EMPTY_FILTER, genreKeys: ['jazz'] };

const renderSheet = (params, fields) =>
  renderSongList({ songs: SONGS, params: { openFacet: 'all', ...params }, ...fields });

const dismissSheet = async () =>
  fireEvent(await screen.findByTestId('filter-sheet'), 'accessibilityEscape');

test('updates the other facets and the song count when a genre is selected', async () => {
  await renderSheet();

  await pressElement('genre-option-pop');

  expect(await screen.findByText('Show 2 songs')).toBeOnTheScreen();
  expect(screen.getByLabelText('1960s, 1 song')).toBeOnTheScreen();
});

test('filters the list by the play-count range when it is applied', async () => {
  await renderSheet();
  fireEvent(await screen.findByTestId('min-play-count-slider'), 'valueChange', 2);

  await pressElement('apply-filter-button');

  await expectListedSongIds(['s1', 's2']);
});

test('clears the draft with Reset', async () => {
  await renderSheet({ filter: JAZZ_FILTER });
  await screen.findByText('Show 1 song');

  await userEvent.press(screen.getByRole('button', { name: 'Reset' }));

  expect(await screen.findByText('Show 3 songs')).toBeOnTheScreen();
});

test('discards the draft when the sheet is dismissed', async () => {
  await renderSongList({ songs: SONGS });
  await pressElement('filter-button');
  await pressElement('genre-option-jazz');
  await screen.findByText('Show 1 song');
  await dismissSheet();

  await pressElement('filter-button');

  expect(await screen.findByText('Show 3 songs')).toBeOnTheScreen();
});

test('leaves the list when the sheet that a Home chip opened is dismissed', async () => {
  await renderSheet();

  await dismissSheet();

  await waitFor(() =>
    expect(screen.queryByTestId('song-list-screen', { includeHiddenElements: true })).toBeNull(),
  );
});

test('pops only the list when Back precedes the dismissal of its entry sheet', async () => {
  const list = { name: 'SongList', params: { source: ALL_SONGS_SOURCE, openFacet: 'all' } };
  await renderSongList({ routes: [{ name: 'Tabs' }, { name: 'Terms' }, list] });
  const sheet = await screen.findByTestId('filter-sheet');
  const backButton = screen.getAllByTestId('back-button', { includeHiddenElements: true }).at(-1);

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent(sheet, 'accessibilityEscape');
  });

  expect(await screen.findByTestId('terms')).toBeOnTheScreen();
});

test('puts the facet that openFacet names first', async () => {
  await renderSheet({ openFacet: 'lastPlayed' });

  const [firstFacet] = await screen.findAllByTestId(/-facet$/);

  expect(firstFacet.props.testID).toBe('last-played-facet');
});

test('omits the play facets when the platform has no play data', async () => {
  await renderSheet({}, { platform: 'android' });

  const facets = await screen.findAllByTestId(/-facet$/);

  expect(facets.map(facet => facet.props.testID)).toEqual(['genre-facet', 'decade-facet']);
});

test('finds one of 200 genres by name', async () => {
  const songs = Array.from({ length: 200 }, (_, index) =>
    createSong(`s${index}`, { genres: [`Style ${index}`] }),
  );
  await renderSheet({}, { songs });
  await pressElement('genre-more-button');

  fireEvent.changeText(await screen.findByTestId('genre-search-field'), 'style 99');

  expect(await screen.findByTestId('genre-option-style99')).toBeOnTheScreen();
});

test('removes an active value with its chip', async () => {
  await renderSongList({ songs: SONGS, params: { filter: { ...JAZZ_FILTER, decades: [1960] } } });

  await pressElement('active-genre-jazz');

  await expectListedSongIds(['s0', 's1']);
});
