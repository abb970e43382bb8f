import { screen, waitFor } from '@testing-library/react-native';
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
