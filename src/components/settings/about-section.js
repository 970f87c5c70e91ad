import { useNavigation } from '@react-navigation/native';

import { CardList, ListRow, SectionHeading } from '..';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

export function AboutSection({ hasHelp = false }) {
  const navigation = useNavigation();

  const renderRow = (route, icon, title) => (
    <ListRow icon={icon} title={title} onPress={() => navigation.navigate(route)} />
  );

  return (
    <>
      <SectionHeading title={t('settings.sections.about')} />
      <CardList>
        {hasHelp ? renderRow(ROUTES.help, 'help-circle-outline', t('common.help')) : null}
        {renderRow(ROUTES.terms, 'file-document-outline', t('settings.terms.title'))}
        {renderRow(ROUTES.privacyNotice, 'shield-account-outline', t('settings.privacyNotice.title'))}
      </CardList>
    </>
  );
}
