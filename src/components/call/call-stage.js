import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useObservableState } from '../../hooks/use-observable-state';
import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../theme';
import { Avatar } from '../avatar';
import { Button } from '../button';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { CallButton } from './call-button';
import { AudioWarning, CallTimer, RemoteVideo, SelfView } from './call-parts';
import { MediaControls, SpeakerControl } from './media-controls';
import { describeRemoteVideo, listAudioWarnings } from './remote-status';
import { VideoBackdrop, VideoScrim } from './video-backdrop';

function Placeholder({ displayName, status: { detail, isBusy, message } }) {
  return (
    <Stack align="center" gap="md">
      <Avatar name={displayName} size={96} textVariant="value" />
      <Row gap="sm">
        {isBusy ? <ActivityIndicator aria-hidden color={colors.onPrimary} /> : null}
        <Text align="center" color="onPrimary" variant="strong">
          {message}
        </Text>
      </Row>
      {detail ? (
        <Text align="center" color="onPrimarySecondary" variant="detail">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

function Failure({ failure: { contact, message }, onRetry }) {
  return (
    <Card gap="sm" role="alert" style={styles.failure}>
      <Text variant="heading">{t('call.stage.failedTitle')}</Text>
      <Text variant="detail">{message}</Text>
      {contact}
      <Button isCompact label={t('call.hints.tryAgain')} variant="text" onPress={onRetry} />
    </Card>
  );
}

/**
 * The call itself, for either role. `remote` is `{ displayName, shortName, identity? }`; `failure` is the `message`
 * and phone `contact` for a call that cannot connect; `end` is the red button's `label` and `onPress`.
 */
export function CallStage({ call, end, failure, fit, headingLevel, remote, selfViewSize, style }) {
  const { phase, room } = useObservableState(call);
  const { microphone: localMicrophone } = useObservableState(call.media);
  const context = { localMicrophone, name: remote.shortName, phase, remote: room[call.remoteRole] };
  const status = describeRemoteVideo(context);

  return (
    <VideoBackdrop style={style}>
      {status ? null : <RemoteVideo fit={fit} link={call.link} />}
      <VideoScrim />
      <Row align="flex-start" gap="md" style={styles.header}>
        <Stack fill>
          <Text
            color="onPrimary"
            headingLevel={headingLevel}
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
            variant="heading"
          >
            {remote.displayName}
          </Text>
          <CallTimer call={call} prefix={remote.identity} />
        </Stack>
        {phase === 'failed' ? null : <SelfView media={call.media} size={selfViewSize} />}
      </Row>
      <ScrollView aria-live="polite" contentContainerStyle={styles.body} tabIndex={status ? 0 : -1}>
        {phase === 'failed' ? <Failure failure={failure} onRetry={call.retry} /> : null}
        {status && phase !== 'failed' ? <Placeholder displayName={remote.displayName} status={status} /> : null}
      </ScrollView>
      <Stack align="center" aria-live="polite" gap="sm" style={styles.warnings}>
        {listAudioWarnings(context).map((message) => (
          <AudioWarning key={message} message={message} />
        ))}
      </Stack>
      <Row align="flex-start" justify="center" style={styles.controls}>
        <MediaControls media={call.media} />
        <SpeakerControl />
        <CallButton isDanger icon="phone-hangup" label={end.label} onPress={end.onPress} />
      </Row>
    </VideoBackdrop>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  controls: { paddingBottom: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  failure: { maxWidth: sizes.narrowWidth, width: '100%' },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  warnings: { paddingHorizontal: spacing.lg },
});
