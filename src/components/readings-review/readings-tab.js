import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, QueryState, Row, Stack } from '..';
import { chooseInitialAssignment } from '../../domain/reading-review';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListMeasureAssignmentsQuery } from '../../store/api/monitoring-api';
import { MeasureSelector } from './measure-selector';
import { MeasureSummary } from './measure-summary';
import { ReadingList } from './reading-list';

function AssignMeasureButton({ patient }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('readingsReview.assign')}
      onPress={() => navigation.navigate(ROUTES.measureForm, { patientId: patient.id })}
    />
  );
}

function Measures({ assignments, patient }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { gutter, isWide } = useLayout();
  // Chosen once, so that a new flag or a review never changes the measure on screen.
  const [initialId] = useState(() => chooseInitialAssignment(assignments).id);
  const findAssignment = (assignmentId) => assignments.find(({ id }) => id === assignmentId);
  const assignment = findAssignment(params.assignmentId) ?? findAssignment(initialId);
  const selector = (
    <MeasureSelector
      assignments={assignments}
      selectedId={assignment.id}
      onSelect={(assignmentId) => navigation.setParams({ assignmentId })}
    />
  );
  const header = (
    <>
      {isWide ? null : selector}
      <MeasureSummary assignment={assignment} patient={patient} />
    </>
  );

  return (
    <Row fill align="stretch" gap="lg">
      {isWide ? (
        <ScrollView contentContainerStyle={{ paddingBottom: gutter }} style={styles.sidebar}>
          {selector}
        </ScrollView>
      ) : null}
      <Stack fill>
        <ReadingList assignment={assignment} header={header} patient={patient} />
      </Stack>
    </Row>
  );
}

function ReadingsTabContent({ patient }) {
  const { gutter } = useLayout();
  const query = useListMeasureAssignmentsQuery(patient.id);

  return (
    <Stack fill gap="md" style={{ paddingHorizontal: gutter }}>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Measures key={patient.id} assignments={items} patient={patient} />
          ) : (
            <EmptyState
              icon="chart-line"
              message={patient.status === 'revoked' ? null : t('readingsReview.noMeasuresMessage')}
              title={t('readingsReview.noMeasuresTitle')}
            />
          )
        }
      </QueryState>
    </Stack>
  );
}

export const readingsTab = { Action: AssignMeasureButton, Content: ReadingsTabContent };

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, width: 250 },
});
