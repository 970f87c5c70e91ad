import { useAnnouncement } from '../../hooks/use-announcement';
import { useLayout } from '../../hooks/use-layout';
import { IconCircle } from '../avatar';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { Text } from '../text';

/** A state that changes while the user watches, so it is announced. `children` goes under the message. */
export function StatusCard({ children, icon, message, title, tone }) {
  useAnnouncement([title, message].filter(Boolean).join('. '));

  const { hasLargeText } = useLayout();

  return (
    <Card>
      <Row align={message ? 'flex-start' : 'center'} gap="md">
        {hasLargeText ? null : <IconCircle icon={icon} tone={tone} />}
        <Stack fill gap="sm">
          <Stack aria-live="polite" role="status">
            <Text variant="strong">{title}</Text>
            {message ? <Text variant="detail">{message}</Text> : null}
          </Stack>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}
