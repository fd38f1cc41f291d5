import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { StatusLayer } from './StatusLayer';
import type { FileProps } from './use-plaintext-uri';
import { SecondaryText } from '../../components/Typography';
import { FileContentStatus } from '../../components/entries/FileContentStatus';
import { useFileContent } from '../../components/entries/use-file-content';
import { formatSize } from '../../lib/labels';
import { MONO_FONT, MONO_LETTER_SPACING, SPACING } from '../../theme';

const MAX_PREVIEW_BYTES = 1_000_000;

/** Matches one line, or 2,000 characters of a longer one. One huge text view would stall layout. */
const LINE_PATTERN = /[^\r\n]{1,2000}(?:\r\n?|\n)?|\r\n?|\n/gu;

/** Shows the start of a file as plain text. It is decrypted into memory, not to a file. */
export function TextPreview({ vault, file }: FileProps): ReactElement {
  const [initialFile] = useState(file);
  const content = useFileContent(
    useCallback(
      async (options) => {
        const { plaintext } = await vault.blobReader.readFileHead(
          initialFile,
          MAX_PREVIEW_BYTES,
          options,
        );
        return vault.platform.cipher.decodeUtf8(plaintext).match(LINE_PATTERN) ?? [];
      },
      [vault, initialFile],
    ),
  );

  if (!content.value) {
    return (
      <StatusLayer>
        <FileContentStatus content={content} fileSize={file.size} />
      </StatusLayer>
    );
  }
  return (
    <FlatList
      tabIndex={0}
      data={content.value}
      initialNumToRender={40}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <Text style={styles.line}>{item.trimEnd() || ' '}</Text>}
      ListEmptyComponent={<SecondaryText>The file is empty.</SecondaryText>}
      ListFooterComponent={
        file.size > MAX_PREVIEW_BYTES ? (
          <SecondaryText>
            This is the first {formatSize(MAX_PREVIEW_BYTES)}. Export the file to read the rest.
          </SecondaryText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
  line: { fontFamily: MONO_FONT, fontSize: 14, lineHeight: 21, letterSpacing: MONO_LETTER_SPACING },
});
