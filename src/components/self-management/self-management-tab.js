import { useNavigation } from '@react-navigation/native';

import { Button, CardList, Row, ScrollBody, Stack } from '..';
import { toCalendarDate } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useGoals, useRecentDiary } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { AssignedResourcesSection, AssignResourcesButton } from '../resources/assigned-resources-section';
import { DiaryEntryRow } from './diary-entry-row';
import { GoalList } from './goal-list';
import { RecordSection } from './record-section';

const DIARY_ROW_COUNT = 3;

function SectionLink({ patientId, route, ...buttonProps }) {
  const navigation = useNavigation();

  return <Button isCompact variant="link" onPress={() => navigation.navigate(route, { patientId })} {...buttonProps} />;
}

function GoalsSection({ patient: { id, status } }) {
  const { items, query } = useGoals(id);

  return (
    <RecordSection
      action={
        status === 'revoked' ? null : (
          <SectionLink icon="plus" label={t('selfManagement.goals.set')} patientId={id} route={ROUTES.goalForm} />
        )
      }
      emptyMessage={t('selfManagement.goals.emptyClinicianMessage')}
      isEmpty={items.length === 0}
      query={query}
      title={t('selfManagement.sections.goals')}
    >
      <GoalList goals={items} patientId={id} />
    </RecordSection>
  );
}

function DiarySection({ patientId }) {
  const today = toCalendarDate(useNow());
  const { entries, query } = useRecentDiary(patientId);

  return (
    <RecordSection
      action={
        entries.length > 0 ? (
          <SectionLink label={t('selfManagement.diary.seeAll')} patientId={patientId} route={ROUTES.diary} />
        ) : null
      }
      emptyMessage={t('selfManagement.diary.emptyClinicianMessage')}
      isEmpty={entries.length === 0}
      query={query}
      title={t('selfManagement.diary.title')}
    >
      <CardList>
        {entries.slice(0, DIARY_ROW_COUNT).map((entry) => (
          <DiaryEntryRow key={entry.id} entry={entry} maxLineCount={4} today={today} />
        ))}
      </CardList>
    </RecordSection>
  );
}

function SelfManagementRecord({ patient }) {
  const { isWide } = useLayout();
  const Container = isWide ? Row : Stack;

  return (
    <ScrollBody>
      <Container align="stretch" gap="xl">
        <Stack fill={isWide}>
          <GoalsSection patient={patient} />
        </Stack>
        <Stack fill={isWide} gap="lg">
          <DiarySection patientId={patient.id} />
          <AssignedResourcesSection patientId={patient.id} />
        </Stack>
      </Container>
    </ScrollBody>
  );
}

export const selfManagementTab = { Action: AssignResourcesButton, Content: SelfManagementRecord };
