import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, Stack, Text } from '..';
import { isAppointmentOpen } from '../../domain/appointments';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';

function DetailSection({ children, text, title }) {
  return (
    <Stack>
      <Text headingLevel={2} variant="strong">
        {title}
      </Text>
      <Text selectable color="textSecondary">
        {text}
      </Text>
      {children}
    </Stack>
  );
}

function PhoneSection() {
  const navigation = useNavigation();
  const { phone } = useUser();

  return (
    <DetailSection
      text={phone ? t('appointments.detail.phoneNumber', { phone }) : t('appointments.detail.noPhoneNumber')}
      title={t('appointments.detail.phoneCall')}
    >
      <Button
        isCompact
        label={t(phone ? 'appointments.detail.changePhoneNumber' : 'appointments.detail.addPhoneNumber')}
        style={styles.link}
        variant="link"
        onPress={() => navigation.navigate(ROUTES.editProfile)}
      />
    </DetailSection>
  );
}

/** The place or the number that will be phoned, and the preparation notes. */
export function AttendanceDetails({ appointment }) {
  const { location, mode, notes } = appointment;
  const expectsCall = mode === 'phone' && isAppointmentOpen(appointment);

  return location || notes || expectsCall ? (
    <Card gap="lg">
      {location ? <DetailSection text={location} title={t('appointments.detail.where')} /> : null}
      {expectsCall ? <PhoneSection /> : null}
      {notes ? <DetailSection text={notes} title={t('appointments.detail.preparation')} /> : null}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  // The target extends into the space below it.
  link: { marginBottom: -spacing.md },
});
