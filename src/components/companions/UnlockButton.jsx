import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export function UnlockButton({ feature, label }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={label}
      onPress={() => navigation.navigate('Paywall', { feature })}
      testID={`unlock-${feature}-button`}
    />
  );
}
