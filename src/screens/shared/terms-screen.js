import { LegalDocument } from '../../components/settings/legal-document';

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
