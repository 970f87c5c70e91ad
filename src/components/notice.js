import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { useLayout } from '../hooks/use-layout';
import { radii, spacing, tones } from '../theme';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

const DEFAULT_ICONS = {
  error: 'alert-circle-outline',
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
};

/** A tinted message. `isAlert` announces it when it appears; `children` holds its actions. */
export function Notice({ children, icon, isAlert = false, message, title, tone = 'primary' }) {
  const { background, foreground } = tones[tone];

  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  const { hasLargeText } = useLayout();
  // A link's touch target already has space below its text.
  const endsWithLink = Children.toArray(children).at(-1)?.props?.variant === 'link';
  const Container = hasLargeText ? Stack : Row;

  return (
    <Container
      align="flex-start"
      aria-live={isAlert ? 'assertive' : undefined}
      gap="md"
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, endsWithLink && styles.noticeWithLink, { backgroundColor: background }]}
    >
      <Icon color={foreground} name={icon ?? DEFAULT_ICONS[tone]} />
      <Stack fill={!hasLargeText} style={hasLargeText ? styles.stackedText : null}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? (
          <Text color="text" variant={tone === 'warning' && !title ? 'body' : 'detail'}>
            {message}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card, padding: spacing.lg },
  noticeWithLink: { paddingBottom: spacing.xs },
  stackedText: { alignSelf: 'stretch' },
});
