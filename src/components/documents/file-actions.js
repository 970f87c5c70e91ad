import { Button, Row } from '..';
import { useFileActions } from '../../hooks/use-file-actions';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const MIN_BUTTON_WIDTH = 140;

/** The Download and Share buttons of `useFileActions(loadFile)`. */
export function FileActions({ loadFile }) {
  const { fontScale, isClinician } = useLayout();
  const { canShare, download, isDownloading, isSharing, share } = useFileActions(loadFile);
  const buttonProps = {
    style: isClinician ? null : { flexBasis: MIN_BUTTON_WIDTH * fontScale, flexGrow: 1, paddingHorizontal: spacing.sm },
    variant: 'secondary',
  };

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
