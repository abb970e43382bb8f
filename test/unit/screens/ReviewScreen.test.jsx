import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { selectOpenCount } from '../../../src/store/decisions/decisionSelectors';
import { pressElement, renderApp } from '../../support/renderApp';

test('undoes one decision on a double tap', async () => {
  const { store } = await renderApp({ scenario: 'review' });
  await screen.findAllByTestId('undo-decision');
  // The guard's timer must not elapse between the taps, however slow the machine is.
  jest.useFakeTimers();

  await pressElement('undo-decision');
  await pressElement('undo-decision');

  jest.useRealTimers();
  expect(selectOpenCount(store.getState())).toBe(6);
});

test('puts an undone decision back from the snackbar', async () => {
  await renderApp({ scenario: 'review' });
  await pressElement('undo-decision');
  await screen.findByText('Commit 6 decisions');

  await pressElement('snackbar-action');

  expect(await screen.findByText('Commit 7 decisions')).toBeOnTheScreen();
});

test('hides a snackbar’s action when the commit starts', async () => {
  await renderApp({ scenario: 'review' });
  await pressElement('undo-decision');
  await pressElement('commit-button');

  await pressElement('confirm-button');

  expect(screen.queryByTestId('snackbar')).toBeNull();
});

test('lists only the sort-outs with a warning after Check', async () => {
  await renderApp({ scenario: 'review-only-warnings' });

  await waitFor(() => expect(screen.getAllByTestId('review-row')).toHaveLength(5));
});

test('says in the confirmation how many sort-outs have a warning', async () => {
  await renderApp({ scenario: 'commit-confirm-warnings' });

  expect(await screen.findByText('5 songs you may miss')).toBeOnTheScreen();
});

test('says in the confirmation that loved songs could not be checked', async () => {
  await renderApp({ scenario: 'commit-confirm-offline' });

  expect(await screen.findByTestId('loved-check-failed')).toBeOnTheScreen();
});

test.each(['Your library refused this song', 'No longer in your library'])(
  'gives the failure reason %j',
  async reason => {
    await renderApp({ scenario: 'review-failed' });

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  },
);

test('dismisses the failed sort-out of a song that has left the library', async () => {
  await renderApp({ scenario: 'review-failed' });

  await userEvent.press(await screen.findByLabelText(/^Dismiss /));

  await waitFor(() => expect(screen.queryByText('No longer in your library')).toBeNull());
});
