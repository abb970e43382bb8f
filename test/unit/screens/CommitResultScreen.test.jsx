import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

test('shows the progress while the playlist is written', async () => {
  await renderApp({ scenario: 'commit-progress' });

  expect(await screen.findByText('0 of 4')).toBeOnTheScreen();
});

test('counts the moved and the failed songs', async () => {
  await renderApp({ scenario: 'commit-result-failed' });

  expect(await screen.findByLabelText('Moved: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed: 2')).toBeOnTheScreen();
});

test.each([
  ['how much is still in the library', /sorted out so far is still in your library/],
  ['how to delete the songs', /open “Sorted Out”, hold a song and choose Delete from Library/],
  ['how to take a song back out', /Remove the song from that playlist/],
])('says %s', async (description, expectedText) => {
  await renderApp({ scenario: 'commit-result' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says that sizes are estimated when fileSizeBytes is null', async () => {
  await renderApp({
    scenario: 'commit-result',
    library: ({ songs }) => ({
      songs: songs.map(song => ({ ...song, fileSizeBytes: null })),
      playlists: [],
    }),
  });

  expect(await screen.findByText(/Sizes are estimated/)).toBeOnTheScreen();
});
