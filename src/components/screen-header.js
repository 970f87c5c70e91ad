import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/use-layout';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import { useGetPatientQuery } from '../store/api/patient-api';
import { colors, spacing } from '../theme';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { LiveStatus } from './live-status';
import { PatientIdentity } from './patient-identity';
import { Text } from './text';

export function HelpButton() {
  const navigation = useNavigation();

  return (
    <IconButton
      color="onPrimary"
      icon="help-circle-outline"
      label={t('common.help')}
      onPress={() => navigation.navigate(ROUTES.help)}
    />
  );
}

function BackButton({ color, onBack }) {
  const navigation = useNavigation();

  return (
    <IconButton
      color={color}
      icon="chevron-left"
      label={t('common.back')}
      size={30}
      onPress={onBack ?? navigation.goBack}
    />
  );
}

export function PatientHeader({ actions, hasHelp = true, isTab, onBack, title }) {
  const insets = useSafeAreaInsets();

  return (
    <Row style={[styles.patientHeader, { paddingTop: insets.top + spacing.sm }, isTab && styles.patientTabHeader]}>
      {isTab ? null : <BackButton color="onPrimary" onBack={onBack} />}
      <Text
        color="onPrimary"
        headingLevel={1}
        maxFontSizeMultiplier={isTab ? 1.2 : 1.3}
        numberOfLines={2}
        style={styles.title}
        variant={isTab ? 'title' : 'heading'}
      >
        {title}
      </Text>
      {actions}
      {hasHelp ? <HelpButton /> : null}
    </Row>
  );
}

function RecordIdentity({ patientId }) {
  const { currentData: patient } = useGetPatientQuery(patientId);

  return patient ? <PatientIdentity includesName patient={patient} /> : <Text variant="detail"> </Text>;
}

export function ClinicianHeader({ actions, isTab, leading, onBack, patientId, subtitle, title }) {
  const { fontScale, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: isTab ? gutter : gutter - spacing.lg,
    paddingRight: gutter,
    paddingTop: insets.top + gutter,
  };

  return (
    <Row wrap gap="md" justify="flex-end" style={[styles.clinicianHeader, padding]}>
      <Row gap="md" style={[styles.clinicianTitle, { flexBasis: (isTab ? 180 : 300) * fontScale }]}>
        {isTab ? null : (
          <Stack style={styles.clinicianBack}>
            <BackButton onBack={onBack} />
          </Stack>
        )}
        {leading}
        <Stack fill>
          <Row wrap style={styles.titleLine}>
            <Text headingLevel={1} variant="title">
              {title}
            </Text>
            <LiveStatus />
          </Row>
          {typeof subtitle === 'string' ? <Text variant="detail">{subtitle}</Text> : subtitle}
          {patientId ? <RecordIdentity patientId={patientId} /> : null}
        </Stack>
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  clinicianBack: { marginRight: -spacing.md },
  clinicianHeader: { paddingBottom: spacing.lg },
  clinicianTitle: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
  patientHeader: { backgroundColor: colors.primary, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  patientTabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
  titleLine: { columnGap: spacing.md },
});
