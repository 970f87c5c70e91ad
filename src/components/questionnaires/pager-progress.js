import { Icon, ProgressBar, Row, Stack, Text } from '..';
import { t } from '../../i18n';

const SAVE_ICONS = { failed: 'alert-circle-outline', saved: 'check', saving: 'dots-horizontal' };

/** `pageIndex` equals `questionCount` on the page that checks the answers. */
export function PagerProgress({ pageIndex, questionCount, saveStatus }) {
  const number = Math.min(pageIndex + 1, questionCount);
  const saveColor = saveStatus === 'failed' ? 'error' : 'textSecondary';

  return (
    <Stack gap="md">
      <ProgressBar label={t('questionnaires.progress')} percentage={Math.floor((number * 100) / questionCount)} />
      <Row wrap gap="sm" justify="space-between">
        <Text variant="detail">
          {pageIndex < questionCount
            ? t('questionnaires.position', { number, questionCount })
            : t('questionnaires.lastStep')}
        </Text>
        {saveStatus ? (
          <Row gap="xs">
            <Icon color={saveColor} name={SAVE_ICONS[saveStatus]} size={18} />
            <Text color={saveColor} variant="detail">
              {t(`questionnaires.saveStatuses.${saveStatus}`)}
            </Text>
          </Row>
        ) : null}
      </Row>
    </Stack>
  );
}
