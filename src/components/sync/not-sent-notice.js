import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectFailedItems } from '../../store/queue-slice';
import { Button } from '../button';
import { Notice } from '../notice';

export function NotSentNotice() {
  const navigation = useNavigation();
  const count = useSelector(selectFailedItems).length;

  return count > 0 ? (
    <Notice
      isAlert
      icon="cloud-alert-outline"
      message={t('sync.noticeMessage', { count })}
      title={t('sync.noticeTitle', { count })}
      tone="error"
    >
      <Button label={t('sync.review')} variant="link" onPress={() => navigation.navigate(ROUTES.notSent)} />
    </Notice>
  ) : null;
}
