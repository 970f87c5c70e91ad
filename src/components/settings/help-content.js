import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  CardList,
  CareTeamContact,
  DialButton,
  Icon,
  Notice,
  Row,
  SectionHeading,
  Stack,
  Text,
  Touchable,
} from '..';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const EMERGENCY_NUMBERS = { callEmergency: '999', callUrgent: '111' };

function EmergencyNotice() {
  return (
    <Notice message={t('settings.help.urgentMessage')} title={t('settings.help.urgentTitle')}>
      <Row wrap gap="sm" style={styles.callButtons}>
        {Object.entries(EMERGENCY_NUMBERS).map(([key, phone]) => (
          <DialButton key={key} isCompact label={t(`settings.help.${key}`)} phone={phone} />
        ))}
      </Row>
    </Notice>
  );
}

function CareTeamCard({ teams }) {
  const hasPhone = teams.some((team) => team.phone);

  return (
    <Card gap="md">
      <Stack>
        <Text headingLevel={2} variant="heading">
          {t('settings.help.careTeam')}
        </Text>
        <Text variant="detail">{t('settings.help.careTeamMessage')}</Text>
      </Stack>
      {hasPhone ? <CareTeamContact /> : <Text>{t('settings.help.careTeamWithoutPhone')}</Text>}
    </Card>
  );
}

function QuestionRow({ answer, question }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable aria-expanded={isExpanded} style={styles.question} onPress={() => setIsExpanded(!isExpanded)}>
        <Text style={styles.questionText} variant="strong">
          {question}
        </Text>
        <Icon color="outline" name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded ? (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      ) : null}
    </>
  );
}

/** Needs no network and shows no health data, so the lock screen also uses it. */
export function HelpContent() {
  const user = useUser();
  const audience = user?.role ?? 'signedOut';
  const questions = t(`settings.help.questions.${audience}`, { returnObjects: true });

  return (
    <>
      {audience === 'clinician' ? null : <EmergencyNotice />}
      {audience === 'patient' ? <CareTeamCard teams={user.teams} /> : null}
      <SectionHeading title={t('settings.help.commonQuestions')} />
      <CardList>
        {questions.map((entry) => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
  callButtons: { marginTop: spacing.md },
  question: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 56, paddingVertical: spacing.md },
  questionText: { flex: 1 },
});
