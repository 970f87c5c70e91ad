import { StyleSheet } from 'react-native';

import { Button, Row } from '..';
import { useFileActions } from '../../hooks/use-file-actions';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';

/** The Download and Share buttons of `useFileActions(loadFile)`. */
export function FileActions({ loadFile }) {
  const { isClinician } = useLayout();
  const { canShare, download, isDownloading, isSharing, share } = useFileActions(loadFile);
  const buttonProps = { style: isClinician ? null : styles.button, variant: 'secondary' };

  return (
    <Row wrap gap="sm">
      <Button
        icon="tray-arrow-down"
        isLoading={isDownloading}
        label={t('letters.files.download')}
        onPress={download}
        {...buttonProps}
      />
      {canShare ? (
        <Button
          icon="share-variant-outline"
          isLoading={isSharing}
          label={t('letters.files.share')}
          onPress={share}
          {...buttonProps}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
