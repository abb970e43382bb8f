import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Illustration } from '../components/illustrations';
import { DocumentLayout } from '../components/settings/DocumentLayout';
import { listPrivacySections } from '../components/settings/privacySections';
import { AppText, Card } from '../components/ui';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';

export function PrivacyScreen() {
  const sections = listPrivacySections(useSelector(selectCapabilities));
  return (
    <DocumentLayout title="Privacy" sections={sections} testID="privacy">
      <Card style={styles.summary}>
        <Illustration name="privacy" size={150} />
        <AppText variant="block" align="center">
          We collect nothing
        </AppText>
        <AppText color="textSecondary" align="center">
          Tunesift has no server, accounts, analytics, tracking or ads.
        </AppText>
      </Card>
    </DocumentLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
