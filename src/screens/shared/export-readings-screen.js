import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, ChoiceField, Notice, Screen, Stack, Text } from '../../components';
import { FileActions } from '../../components/documents/file-actions';
import { getPeriodStart } from '../../domain/chart-geometry';
import { toCalendarDate } from '../../domain/dates';
import { buildFileName } from '../../domain/files';
import { useLayout } from '../../hooks/use-layout';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetPatientQuery } from '../../store/api/patient-api';
import { fetchBytes } from '../../sync/file-requests';
import { sizes, spacing } from '../../theme';

const FILE_TYPES = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  fhir: { extension: 'json', mimeType: 'application/json' },
};
const FORMAT_OPTIONS = Object.keys(FILE_TYPES).map((value) => ({
  description: t(`readingsExport.formats.${value}.description`),
  label: t(`readingsExport.formats.${value}.label`),
  value,
}));
const PERIOD_OPTIONS = [
  { label: t('readingsExport.allTime'), value: 0 },
  ...[90, 30].map((count) => ({ label: t('monitoring.chart.dayCount', { count }), value: count })),
];

/** The signed-in patient's readings, or with `patientId` those of a clinician's patient. */
export function ExportReadingsScreen({ route: { params } }) {
  const { getNow, session } = useRuntime();
  const { isClinician } = useLayout();
  const user = useUser();
  const patientId = params?.patientId ?? user.id;
  const { currentData: patient } = useGetPatientQuery(patientId, { skip: !isClinician });
  const { control, getValues } = useForm({ defaultValues: { dayCount: 0, format: 'csv' } });
  const Container = isClinician ? Card : Stack;

  async function loadFile() {
    const { dayCount, format } = getValues();
    const { extension, mimeType } = FILE_TYPES[format];
    const title = t('readingsExport.fileName', {
      date: toCalendarDate(getNow()),
      name: patient?.displayName ?? '',
    });
    const bytes = await fetchBytes(session, {
      params: { format, from: dayCount ? new Date(getPeriodStart(getNow(), dayCount)).toISOString() : undefined },
      path: `/patients/${patientId}/export`,
    });

    return { bytes, mimeType, name: buildFileName(title, extension) };
  }

  return (
    <Screen
      isPlain
      footer={<FileActions loadFile={loadFile} />}
      patientId={params?.patientId}
      title={t('readingsExport.title')}
    >
      <Container gap="lg" style={isClinician ? styles.card : null}>
        {isClinician ? null : <Text>{t('readingsExport.introduction')}</Text>}
        <ChoiceField control={control} label={t('readingsExport.format')} name="format" options={FORMAT_OPTIONS} />
        <ChoiceField
          isInline
          control={control}
          label={t('readingsExport.period')}
          name="dayCount"
          options={PERIOD_OPTIONS}
        />
        <Notice
          icon="shield-lock-outline"
          message={t(`readingsExport.${isClinician ? 'clinicianWarning' : 'patientWarning'}`)}
        />
      </Container>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: sizes.formWidth, padding: spacing.xl },
});
