import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Notice, Row, Screen } from '../../components';
import { FileActions } from '../../components/documents/file-actions';
import { DeliveryCard } from '../../components/letters/delivery-card';
import { LetterColumns } from '../../components/letters/letter-columns';
import { LetterContent } from '../../components/letters/letter-content';
import { LetterState } from '../../components/letters/letter-state';
import { WithdrawDialog } from '../../components/letters/withdraw-dialog';
import { useLetter } from '../../hooks/use-letter';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';

export function SentLetterScreen({ navigation, route: { params } }) {
  const result = useLetter(params.letterId);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { letter, loadFile } = result;

  if (!letter) {
    return (
      <Screen title={t('letters.kinds.letter')}>
        <LetterState result={result} />
      </Screen>
    );
  }

  const actions = (
    <Row wrap gap="sm">
      {letter.withdrawnAt ? null : (
        <Button
          icon="undo-variant"
          label={t('letters.withdraw.action')}
          variant="dangerText"
          onPress={() => setIsWithdrawing(true)}
        />
      )}
      <FileActions loadFile={loadFile} />
    </Row>
  );

  return (
    <Screen actions={actions} patientId={letter.patientId} title={t(`letters.kinds.${letter.kind}`)}>
      <LetterColumns aside={<DeliveryCard letter={letter} />}>
        <Card gap="lg" style={styles.letter}>
          {letter.withdrawnAt ? (
            <Notice icon="undo-variant" message={t('letters.withdraw.notice')} tone="neutral" />
          ) : null}
          <LetterContent letter={letter} onOpenPdf={() => navigation.navigate(ROUTES.letterPdf, params)} />
        </Card>
      </LetterColumns>
      {isWithdrawing ? <WithdrawDialog letter={letter} onClose={() => setIsWithdrawing(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  letter: { padding: spacing.xl },
});
