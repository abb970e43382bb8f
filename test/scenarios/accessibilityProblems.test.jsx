import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button, IconButton } from '../../src/components/ui';
import { listAccessibilityProblems } from '../support/accessibilityProblems';

test('reports a control without a name', () => {
  render(
    <View>
      <IconButton icon="close" testID="close" />
    </View>,
  );

  expect(listAccessibilityProblems()).toEqual(['No accessible name: testID=close']);
});

test('reports a control inside an accessible view', () => {
  render(
    <View accessible>
      <Button label="Undo" testID="undo" />
    </View>,
  );

  expect(listAccessibilityProblems()).toEqual(['Inside an accessible view: testID=undo']);
});
