import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, PatientName, Row, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Sparkline } from '../charts/sparkline';
import { ReadingChips } from '../monitoring/reading-chips';
import { UserStatusChip } from '../patients/user-status-chip';
import { DeactivatedChip } from '../readings-review/deactivated-chip';
import { describeItem } from './describe-item';

const PATIENT_WIDTH = 286;
const MIN_SUMMARY_WIDTH = 220;

export const WorklistRow = memo(function WorklistRow({ item }) {
  const { assignment, kind, patient, reading, trend } = item;
  const navigation = useNavigation();
  const { fontScale, isWide } = useLayout();
  const { detail, quotation, route, title } = describeItem(item, useNow());
  const action = t(`worklist.actions.${kind}`);

  return (
    <Row gap="md" style={styles.row}>
      <Row fill wrap gap="md">
        <PatientName patient={patient} style={[styles.patient, { width: PATIENT_WIDTH * fontScale }]} />
        <Stack style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <Row wrap gap="xs">
            <Text variant="strong">{title}</Text>
            {reading ? <ReadingChips reading={reading} /> : null}
            {assignment?.active === false ? <DeactivatedChip /> : null}
            {patient.status === 'revoked' ? <UserStatusChip user={patient} /> : null}
          </Row>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {quotation ? (
            <Text numberOfLines={2} variant="detail">
              {t('worklist.quotation', { text: quotation })}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {trend && isWide ? <Sparkline values={trend} width={100} /> : null}
      <Button
        isCompact
        accessibilityLabel={t('worklist.actionLabel', { action, name: patient.displayName, summary: title })}
        label={action}
        style={styles.action}
        variant="tonal"
        onPress={() => navigation.navigate(route.name, { patientId: patient.id, ...route.params })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  action: { minWidth: 104 },
  patient: { maxWidth: '100%' },
  row: { paddingVertical: spacing.md + 2 },
  summary: { flexGrow: 1, flexShrink: 1 },
});
