import { LegalDocument } from '../../components/settings/legal-document';

export function PrivacyNoticeScreen() {
  return <LegalDocument name="privacyNotice" />;
}
