import { useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { useSetClinicDelayMutation } from '../../store/api/clinic-api';
import { Button } from '../button';
import { OptionRow } from '../choice-field';
import { Dialog } from '../dialog';
import { Row } from '../layout';
import { Text } from '../text';

const DELAYS_MIN = [0, 5, 10, 15, 20, 30, 45, 60];
const DIALOG_WIDTH = 560;
const MIN_OPTION_WIDTH = 116;

function DelayDialog({ delayMin, onDismiss }) {
  const { fontScale } = useLayout();
  const [setClinicDelay] = useSetClinicDelayMutation();
  const [saveDelay] = useAction(async (value) => {
    await setClinicDelay(value).unwrap();
    onDismiss();
  });

  return (
    <Dialog
      actions={<Button label={t('common.cancel')} variant="text" onPress={onDismiss} />}
      title={t('call.delay.title')}
      width={DIALOG_WIDTH}
      onDismiss={onDismiss}
    >
      <Text color="textSecondary">{t('call.delay.message')}</Text>
      <Row wrap aria-label={t('call.delay.title')} gap="sm" role="radiogroup">
        {DELAYS_MIN.map((value) => (
          <OptionRow
            key={value}
            isInline
            isSelected={value === delayMin}
            label={value === 0 ? t('call.delay.onTime') : t('call.delay.minutes', { count: value })}
            style={{ flexBasis: MIN_OPTION_WIDTH * fontScale, flexGrow: 1 }}
            onPress={() => saveDelay(value)}
          />
        ))}
      </Row>
    </Dialog>
  );
}

export function DelayButton({ delayMin }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        isCompact
        icon="clock-alert-outline"
        label={delayMin > 0 ? t('call.delay.current', { count: delayMin }) : t('call.delay.none')}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <DelayDialog delayMin={delayMin} onDismiss={() => setIsOpen(false)} /> : null}
    </>
  );
}
