import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export function UnlockButton({ feature, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      onPress={() => navigation.navigate('Paywall', { feature })}
      testID={`unlock-${feature}-button`}
      {...buttonProps}
    />
  );
}
