import { memo } from 'react';

import { ListRow, Text } from '..';
import { countDaysBetween, formatDayAndTime, formatTime, MINUTE_MS } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';

const VIEW_VERBS = ['listed', 'opened', 'read', 'viewed'];
const ICONS_BY_VERB = {
  exported: 'tray-arrow-down',
  ...Object.fromEntries(VIEW_VERBS.map((verb) => [verb, 'eye-outline'])),
};

/** An action without a sentence of its own is described by its section. */
function describeAction(action) {
  const [sectionName, verb] = action.split('.');
  const keys = [`actions.${action}`, `verbs.${verb}`, 'changed'].map((key) => `accessLog.${key}`);

  return t(keys, { section: t(`accessLog.sections.${sectionName}`) });
}

// Opening one screen makes several requests, so the number of views would overstate what the person did.
function describeTime({ firstOccurredAt, occurredAt }, now) {
  const first = formatDayAndTime(firstOccurredAt, now);
  const last =
    countDaysBetween(firstOccurredAt, occurredAt) === 0 ? formatTime(occurredAt) : formatDayAndTime(occurredAt, now);

  return Date.parse(occurredAt) - Date.parse(firstOccurredAt) < MINUTE_MS
    ? formatDayAndTime(occurredAt, now)
    : t('accessLog.repeated', { first, last });
}

export const AccessLogRow = memo(function AccessLogRow({ entry }) {
  const now = useNow();
  const { isClinician } = useLayout();
  const time = <Text variant="detail">{describeTime(entry, now)}</Text>;
  const icon = ICONS_BY_VERB[entry.action.split('.')[1]];

  return (
    <ListRow
      icon={icon ?? 'pencil-outline'}
      title={entry.actorId === useUser().id ? t('accessLog.you') : entry.actorName}
      tone={icon ? 'primary' : 'neutral'}
      trailing={isClinician ? time : null}
    >
      <Text color="text" variant="detail">
        {describeAction(entry.action)}
      </Text>
      {isClinician ? null : time}
    </ListRow>
  );
});
