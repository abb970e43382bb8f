import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { spacing } from '../../theme';
import { Illustration } from '../illustrations';
import { describeEntitlement } from '../paywall/describeEntitlement';
import { AppText, Card, Icon } from '../ui';

export function ProCard() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);

  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('Paywall', {})}
      style={styles.card}
      testID="pro-card"
    >
      <Illustration name="pro" size={88} isAnimated={false} />
      <View style={styles.texts}>
        <AppText variant="block">{entitlement.isPro ? 'You have Pro' : 'Get Tunesift Pro'}</AppText>
        <AppText variant="caption" color="onAccentSoft">
          {entitlement.isPro
            ? describeEntitlement(entitlement)
            : 'Unlimited sorting, duplicates and detailed stats'}
        </AppText>
      </View>
      <Icon name="chevronRight" size={16} color="onAccentSoft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
