import { Card, ProgressRing, Row, Stack, Text } from '..';
import { computeProgress, getRecoveryDay } from '../../domain/recovery';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { describeCompletion, describeDay } from './descriptions';

// Below this width the text moves under the ring.
const MIN_TEXT_WIDTH = 140;

export function PlanSummary({ children, now, plan }) {
  const { fontScale } = useLayout();

  return (
    <Card gap="md">
      <Row wrap gap="lg">
        <ProgressRing label={t('recovery.progress')} percentage={computeProgress(plan).percentage} />
        <Stack style={{ flexBasis: MIN_TEXT_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 }}>
          <Text headingLevel={2} variant="heading">
            {plan.procedureName}
          </Text>
          <Text variant="detail">{`${describeDay(getRecoveryDay(plan, now))} · ${describeCompletion(plan)}`}</Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
