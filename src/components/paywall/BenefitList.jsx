import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
import { Icon, IconBadge, ListItem } from '../ui';
import { listBenefits } from './paywallContent';

const HIGHLIGHT_COLORS = { color: 'onAccent', backgroundColor: 'accentStrong' };

/** Highlights the line that covers `feature`. */
export function BenefitList({ feature }) {
  const benefits = listBenefits(useSelector(selectCapabilities));
  const isPro = useSelector(selectIsPro);

  return (
    <View>
      {benefits.map(({ icon, title, subtitle, features }) => (
        <ListItem
          key={title}
          accessible
          leading={<IconBadge icon={icon} {...(features.includes(feature) && HIGHLIGHT_COLORS)} />}
          title={title}
          subtitle={subtitle}
          trailing={isPro && <Icon name="check" size={20} color="keep" />}
          style={styles.benefit}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefit: { minHeight: 52, paddingVertical: 6 },
});
