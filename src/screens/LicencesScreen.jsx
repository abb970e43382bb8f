import { useState } from 'react';
import licences from '../../assets/licences.json';
import { DocumentLayout } from '../components/settings/DocumentLayout';
import { ListGroup, ListItem } from '../components/ui';
import { LicenceSheet } from '../overlays/LicenceSheet';

export function LicencesScreen() {
  // The entry outlives `isVisible`, so that the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState({ entry: licences.font, isVisible: false });

  const renderEntry = entry => (
    <ListItem
      key={entry.name}
      title={entry.name}
      subtitle={entry.licence}
      onPress={() => setSheet({ entry, isVisible: true })}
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
      <LicenceSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
}
