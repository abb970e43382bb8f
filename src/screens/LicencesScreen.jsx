import licences from '../../assets/licences.json';
import { DocumentLayout } from '../components/settings/DocumentLayout';
import { ListGroup, ListItem } from '../components/ui';
import { useOverlayState } from '../hooks/useOverlayState';
import { LicenceSheet } from '../overlays/LicenceSheet';

export function LicencesScreen() {
  const sheet = useOverlayState(licences.font);

  const renderEntry = entry => (
    <ListItem
      key={entry.name}
      title={entry.name}
      subtitle={entry.licence}
      onPress={() => sheet.openOverlay(entry)}
      testID={`licence-${entry.name}`}
    />
  );

  return (
    <>
      <DocumentLayout
        title="Licences"
        subtitle="Tunesift is built on open-source work. Thank you to everyone who made it."
        testID="licences"
      >
        <ListGroup title="Typeface">{renderEntry(licences.font)}</ListGroup>
        <ListGroup title="Software">{licences.packages.map(renderEntry)}</ListGroup>
      </DocumentLayout>
      <LicenceSheet entry={sheet.value} isVisible={sheet.isVisible} onClose={sheet.closeOverlay} />
    </>
  );
}
