import { useSelector } from 'react-redux';
import { DocumentLayout } from '../components/settings/DocumentLayout';
import { listTermsSections } from '../components/settings/termsSections';
import { selectCapabilities } from '../store/app/appSelectors';

export function TermsScreen() {
  const sections = listTermsSections(useSelector(selectCapabilities));
  return (
    <DocumentLayout
      title="Terms"
      subtitle="How Tunesift and its subscription work."
      sections={sections}
      testID="terms"
    />
  );
}
