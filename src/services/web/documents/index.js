import { files } from './files';
import { PdfView } from './pdf-view';

export function createDocumentServices() {
  return { files, PdfView };
}
