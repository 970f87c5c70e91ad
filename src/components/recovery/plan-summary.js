import { Card, ProgressRing, Row, Stack, Text } from '..';
import { computeProgress, getRecoveryDay } from '../../domain/recovery';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { describeCompletion, describeDay } from './descriptions';

export function PlanSummary({ children, now, plan }) {
  const { isCramped } = useLayout();

  return (
    <Card gap="md">
      <Row gap="lg">
        <ProgressRing
          label={t('recovery.progress')}
          percentage={computeProgress(plan).percentage}
          size={isCramped ? 80 : undefined}
        />
        <Stack fill>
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
