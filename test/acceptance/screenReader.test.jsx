import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../support/renderApp';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('leads from onboarding to a commit by roles and labels alone', async () => {
  await renderApp({ scenario: 'onboarding' });

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Continue');
  await pressButton(/^Start .+ left$/);
  await pressButton('Sort out');
  await pressButton('Keep');
  await pressButton('Review 2 decisions');
  await pressButton('Commit 2 decisions');
  await pressButton('Commit');

  expect(await screen.findByLabelText('Moved: 1')).toBeOnTheScreen();
});

test('decides a card through its accessibility action', async () => {
  await renderApp({ scenario: 'swipe-first-card' });

  fireEvent(await screen.findByTestId('card-heading'), 'accessibilityAction', {
    nativeEvent: { actionName: 'keep' },
  });

  expect(await screen.findByRole('button', { name: 'Review 1 decision' })).toBeOnTheScreen();
});

test('announces a bookmark', async () => {
  await renderApp({ scenario: 'swipe-first-card' });

  await pressButton('Bookmark');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Bookmarked');
});
