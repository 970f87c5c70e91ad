import { Screen } from '../../components';
import { FileActions } from '../../components/documents/file-actions';
import { PdfDocument } from '../../components/documents/pdf-document';
import { LetterState } from '../../components/letters/letter-state';
import { useLetter } from '../../hooks/use-letter';
import { t } from '../../i18n';

export function LetterPdfScreen({ route: { params } }) {
  const result = useLetter(params.letterId);
  const { letter, loadFile, loadPdf } = result;

  return letter ? (
    <Screen
      footer={<FileActions loadFile={loadFile} />}
      isScrollable={false}
      patientId={letter.patientId}
      subtitle={letter.withdrawnAt ? t('letters.status.withdrawn') : undefined}
      title={letter.title}
    >
      <PdfDocument loadBytes={loadPdf} title={letter.title} />
    </Screen>
  ) : (
    <Screen title={t('letters.kinds.letter')}>
      <LetterState result={result} />
    </Screen>
  );
}
