import { render, screen } from '@testing-library/react-native';
import { Illustration, SCENES } from '../../../../src/components/illustrations/Illustration';

test.each(Object.keys(SCENES))('renders %s hidden from screen readers', name => {
  render(<Illustration name={name} isAnimated={false} testID="illustration" />);

  expect(screen.getByTestId('illustration', { hidden: true })).not.toBeVisible();
});
