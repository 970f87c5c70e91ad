import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryState, Screen, SegmentedControl, Stack } from '../../components';
import { ClinicianCall } from '../../components/call/clinician-call';
import { DelayButton } from '../../components/call/delay-button';
import { IdleStage } from '../../components/call/idle-stage';
import { VisitList } from '../../components/call/visit-list';
import { formatDay } from '../../domain/dates';
import { isOwnVisit } from '../../domain/video-visits';
import { useClinic } from '../../hooks/use-clinic';
import { useClinicianCall } from '../../hooks/use-clinician-call';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';

const SCOPE_OPTIONS = ['own', 'team'].map((value) => ({ label: t(`call.clinic.scope.${value}`), value }));

function ClinicPanes({ teamVisits }) {
  const { id: userId } = useUser();
  const { activeCall } = useClinicianCall();
  const { gutter, isWide } = useLayout();
  // Elsewhere the floating tile shows the call.
  const isFocused = useIsFocused();
  const [scope, setScope] = useState('own');
  const ownVisits = teamVisits.filter((visit) => isOwnVisit(visit, userId));
  const visits = scope === 'own' ? ownVisits : teamVisits;

  return (
    <Stack fill gap="lg" style={[isWide ? styles.widePanes : styles.narrowPanes, { padding: gutter, paddingTop: 0 }]}>
      <Stack gap="md" style={isWide ? styles.wideList : styles.narrowList}>
        {ownVisits.length < teamVisits.length ? (
          <SegmentedControl
            label={t('call.clinic.scope.label')}
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        ) : null}
        <VisitList visits={visits} />
      </Stack>
      <ScrollView style={isWide ? styles.wideStage : styles.narrowStage}>
        {activeCall && isFocused ? <ClinicianCall {...activeCall} /> : null}
        {activeCall ? null : <IdleStage style={isWide ? styles.wideIdleStage : null} visits={visits} />}
      </ScrollView>
    </Stack>
  );
}

export function ClinicScreen() {
  const query = useClinic();
  const now = useNow();
  const clinic = query.currentData;

  return (
    <Screen
      isTab
      actions={clinic ? <DelayButton delayMin={clinic.delayMin} /> : null}
      isScrollable={false}
      subtitle={formatDay(now, now)}
      title={t('navigation.clinic')}
    >
      <QueryState query={query}>{({ visits }) => <ClinicPanes teamVisits={visits} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowList: { flex: 1, minHeight: 160 },
  narrowPanes: { flexDirection: 'column-reverse' },
  narrowStage: { flexGrow: 0 },
  wideIdleStage: { minHeight: 520 },
  wideList: { width: 360 },
  widePanes: { flexDirection: 'row' },
  wideStage: { flex: 1 },
});
