import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';

export function getLetterNotificationId(letterId = 'inbox') {
  return `letter:${letterId}`;
}

/** The text can appear on a locked phone, so it says nothing about the letter. */
export function buildLetterNotification({ letterId }) {
  return {
    channel: 'updates',
    data: letterId ? { params: { letterId }, route: ROUTES.letter } : { route: ROUTES.letters },
    id: getLetterNotificationId(letterId),
    title: t('letters.notification'),
  };
}
