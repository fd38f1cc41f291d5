import { hex } from '@scure/base';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CardGroup } from '../../components/CardGroup';
import { MonoText } from '../../components/Typography';
import { FileContentStatus } from '../../components/entries/FileContentStatus';
import { useFileContent } from '../../components/entries/use-file-content';
import { inBatches } from '../../lib/collections';
import type { FileEntry } from '../../lib/tree/entry';
import { getBlobPath } from '../../lib/vault/layout';
import type { Vault } from '../../services/vault';
import { SPACING } from '../../theme';

const BYTE_COUNT = 32;
const BYTES_PER_LINE = 8;

function formatHexDump(bytes: Uint8Array): string {
  const lines = Array.from(inBatches([...bytes], BYTES_PER_LINE), (line) => {
    const digits = hex.encode(Uint8Array.from(line)).replace(/../g, '$& ');
    return `${digits.padEnd(BYTES_PER_LINE * 3)} ${String.fromCharCode(...line).replace(/[^!-~]/g, '·')}`;
  });
  return lines.join('\n') || 'The file is empty.';
}

/** Shows the name and first bytes of `file` beside those of its blob. */
export function ByteComparison({ vault, file }: { vault: Vault; file: FileEntry }): ReactElement {
  const content = useFileContent(
    useCallback(
      (options) => vault.blobReader.readFileHead(file, BYTE_COUNT, options),
      [vault, file],
    ),
  );
  const sections = [
    { title: 'What you see', name: file.name, bytes: content.value?.plaintext },
    {
      title: 'What storage sees',
      name: getBlobPath(file.blobName),
      bytes: content.value?.ciphertext,
    },
  ];
  return (
    <>
      {sections.map(({ title, name, bytes }) => (
        <CardGroup key={title} title={title}>
          <View style={styles.section}>
            <Text variant="bodyLarge">{name}</Text>
            {bytes && <MonoText maxFontSizeMultiplier={1.2}>{formatHexDump(bytes)}</MonoText>}
          </View>
        </CardGroup>
      ))}
      <FileContentStatus content={content} fileSize={file.size} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.gutter },
});
