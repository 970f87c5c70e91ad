import { Screen } from '../../components';
import { DiaryList } from '../../components/self-management/diary-list';
import { t } from '../../i18n';

export function DiaryScreen({ route: { params } }) {
  return (
    <Screen isScrollable={false} patientId={params.patientId} title={t('selfManagement.diary.title')}>
      <DiaryList patientId={params.patientId} />
    </Screen>
  );
}
