import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconCircle, Notice, Stack, Text, Touchable } from '..';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

/** The video's host is contacted only after Play, which spares mobile data and tells that host nothing before. */
export function ResourceVideo({ title, url }) {
  const { appState, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(appState.subscribe, appState.getState) === 'background';
  const [status, setStatus] = useState('idle');
  const play = () => setStatus('started');

  if (status === 'failed') {
    return (
      <Notice
        isAlert
        message={t('resources.video.failedMessage')}
        title={t('resources.video.failedTitle')}
        tone="error"
      >
        <Button isCompact label={t('common.retry')} variant="link" onPress={play} />
      </Notice>
    );
  }
  return status === 'started' ? (
    <View style={[styles.frame, styles.player]}>
      <VideoPlayer
        isVisible={isFocused ? !isInBackground : false}
        title={title}
        url={url}
        onError={() => setStatus('failed')}
      />
    </View>
  ) : (
    <Touchable style={[styles.frame, styles.poster]} onPress={play}>
      <Stack align="center" gap="sm">
        <IconCircle icon="play" size={72} />
        <Text color="onPrimary" variant="strong">
          {t('resources.video.play')}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: radii.card, overflow: 'hidden', width: '100%' },
  player: { backgroundColor: colors.videoScrim },
  poster: { backgroundColor: colors.rail, justifyContent: 'center', padding: spacing.sm },
});
