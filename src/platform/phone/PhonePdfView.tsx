import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '..';

/** `uri` is a file:// URI, which react-native-pdf reads in place and does not cache. */
export function PhonePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri, cache: false }}
      trustAllCerts={false}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
