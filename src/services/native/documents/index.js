import { files } from './files';
import { PdfView } from './pdf-view';
import { eraseTemporaryFiles } from './temporary-files';

export function createDocumentServices() {
  // The system can end the app while a PDF is open.
  eraseTemporaryFiles('viewing');
  eraseTemporaryFiles('exporting');

  return { files, PdfView };
}
