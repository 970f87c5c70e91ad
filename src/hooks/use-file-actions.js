import { t } from '../i18n';
import { useAction } from './use-action';
import { useFeedback } from './use-feedback';
import { useServices } from './use-runtime';

/**
 * Download and Share for the file that `loadFile(...parameters)` resolves to: `{ bytes, mimeType, name }`, with the
 * name from `buildFileName`. Nothing is written until every byte has arrived; a failure opens a dialog with Retry.
 */
export function useFileActions(loadFile) {
  const { files } = useServices();
  const { showToast } = useFeedback();

  const [download, isDownloading] = useAction(async (...parameters) => {
    const savedFile = await files.saveFile(await loadFile(...parameters));

    if (savedFile) {
      showToast(t(`letters.files.saved.${savedFile.location}`, { name: savedFile.name }));
    }
  });
  const [share, isSharing] = useAction(async (...parameters) => files.shareFile(await loadFile(...parameters)));

  return { canShare: Boolean(files.shareFile), download, isDownloading, isSharing, share };
}
