import { StyleSheet, View } from 'react-native';

import { Chip, ListRow } from '..';
import { formatRelativeDay } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { colors, radii } from '../../theme';
import { LETTER_KIND_ICONS } from './letter-kinds';

// A cramped row puts its trailing content under the text, where a lone dot would mean nothing.
function UnreadMarker() {
  return useLayout().isCramped ? <Chip label={t('letters.unread')} tone="primary" /> : <View style={styles.dot} />;
}

export function InboxRow({ letter: { isUnread, kind, sentAt, title }, now, onPress }) {
  const subtitle = `${t(`letters.kinds.${kind}`)} · ${formatRelativeDay(sentAt, now)}`;

  return (
    <ListRow
      accessibilityLabel={[isUnread && t('letters.unread'), title, subtitle].filter(Boolean).join(', ')}
      icon={LETTER_KIND_ICONS[kind]}
      subtitle={subtitle}
      title={title}
      titleVariant={isUnread ? 'strong' : 'body'}
      tone={isUnread ? 'primary' : 'neutral'}
      trailing={isUnread ? <UnreadMarker /> : null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dot: { backgroundColor: colors.primary, borderRadius: radii.round, height: 10, width: 10 },
});
