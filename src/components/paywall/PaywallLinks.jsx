import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui';

const LINK_PROPS = { variant: 'text', size: 'small', color: 'textSecondary' };

/** Without `checkout` there is no Restore button. */
export function PaywallLinks({ checkout }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {checkout && (
        <Button
          {...LINK_PROPS}
          label="Restore purchases"
          isLoading={checkout.isRestoring}
          disabled={checkout.isPurchasing}
          onPress={checkout.startRestore}
          testID="restore-button"
        />
      )}
      <Button {...LINK_PROPS} label="Terms" onPress={() => navigation.navigate('Terms')} />
      <Button {...LINK_PROPS} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.sm },
});
