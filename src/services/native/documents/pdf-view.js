import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors } from '../../../theme';
import { writeTemporaryFile } from './temporary-files';

const FIT_WIDTH = 0;

/** The native viewer reads only files, so `bytes` are on disk for as long as this is mounted. */
export function PdfView({ bytes, onError, title }) {
  const [uri, setUri] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const filePromise = writeTemporaryFile('viewing', { bytes, name: 'document.pdf' });

    filePromise.then(
      (file) => isCurrent && setUri(file.uri),
      (error) => isCurrent && onError(error),
    );
    return () => {
      isCurrent = false;
      filePromise.then(
        (file) => file.erase(),
        () => {},
      );
    };
  }, [bytes, onError]);

  return uri ? (
    <Pdf
      accessibilityLabel={title}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      source={{ uri }}
      style={styles.pdf}
      trustAllCerts={false}
      onError={onError}
    />
  ) : null;
}

const styles = StyleSheet.create({
  pdf: { backgroundColor: colors.neutralContainer, flex: 1 },
});
