import { useEffect, useState } from 'react';

import { PDF_MIME_TYPE } from '../../../domain/files';

const FRAME_STYLE = { border: 0, flex: 1, minHeight: 0, width: '100%' };

/** The browser's own PDF viewer. Its toolbar is hidden, because annotations made there would not be saved or sent. */
export function PdfView({ bytes, title }) {
  const [url, setUrl] = useState(null);

  useEffect(() => {
    const objectUrl = URL.createObjectURL(new Blob([bytes], { type: PDF_MIME_TYPE }));

    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [bytes]);

  return url ? <iframe key={url} src={`${url}#toolbar=0&view=FitH`} style={FRAME_STYLE} title={title} /> : null;
}
