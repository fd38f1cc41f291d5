import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { explainTransferState, STATE_LABELS } from './transfer-labels';
import { Button } from '../../components/Buttons';
import { IconTile } from '../../components/Icon';
import { ErrorText, MonoText, SecondaryText } from '../../components/Typography';
import { computeFraction, ProgressBar } from '../../components/progress/ProgressBar';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useTransferRate } from '../../hooks/use-transfer-rate';
import { formatSize } from '../../lib/labels';
import type { TransferView } from '../../services/sync/transfer-monitor';
import type { Vault } from '../../services/vault';
import {
  canCancelTransfer,
  cancelTransfers,
  canRetryTransfer,
  retryTransfers,
} from '../../services/vault/transfer-actions';
import { SPACING, type Tone } from '../../theme';

const STATE_TONES: Partial<Record<TransferView['state'], Tone>> = {
  running: 'accent',
  failed: 'error',
  done: 'success',
};

export const TransferRow = memo(function TransferRow({
  vault,
  transfer,
}: {
  vault: Vault;
  transfer: TransferView;
}): ReactElement {
  const { id, entryId, state, direction, blobLength } = transfer;
  const ref = useStore(vault.record.store);
  const { blocker } = useStore(vault.connectivity.store);
  const name =
    useStore(vault.session.store, ({ tree }) => tree?.get(entryId)?.name) ?? 'Encrypted file';
  const [cancelTransfer] = useAsyncAction(() => cancelTransfers(vault, [id]));
  const [retryTransfer] = useAsyncAction(() => retryTransfers(vault, [id]));
  const explanation = explainTransferState(transfer, ref, blocker);
  const ExplanationText = state === 'failed' ? ErrorText : SecondaryText;

  return (
    <View
      role="group"
      accessibilityLabel={`${direction === 'up' ? 'Upload' : 'Download'} of ${name}`}
      style={styles.row}
    >
      <IconTile icon={direction === 'up' ? 'arrow-up' : 'arrow-down'} tone={STATE_TONES[state]} />
      <View style={styles.details}>
        <Text variant="bodyLarge" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {state === 'running' ? (
          <RunningProgress transfer={transfer} />
        ) : (
          <MonoText numberOfLines={1}>
            {STATE_LABELS[state]} · {formatSize(blobLength)} · {ref.name}
          </MonoText>
        )}
        {explanation !== null && <ExplanationText>{explanation}</ExplanationText>}
      </View>
      {canCancelTransfer(transfer) && (
        <Button label="Cancel" accessibilityLabel={`Cancel ${name}`} onPress={cancelTransfer} />
      )}
      {canRetryTransfer(transfer) && (
        <Button label="Retry" accessibilityLabel={`Retry ${name}`} onPress={retryTransfer} />
      )}
    </View>
  );
});

function RunningProgress({
  transfer: { bytesDone, blobLength },
}: {
  transfer: TransferView;
}): ReactElement {
  const rate = useTransferRate(bytesDone);
  const fraction = computeFraction(bytesDone, blobLength);
  return (
    <View style={styles.progress}>
      <ProgressBar label={STATE_LABELS.running} fraction={fraction} />
      <MonoText numberOfLines={1}>
        {STATE_LABELS.running} · {Math.floor(fraction * 100)}% ·{' '}
        {rate ? `${formatSize(rate)}/s` : formatSize(blobLength)}
      </MonoText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  details: { flex: 1, gap: 2, marginLeft: SPACING.md, marginRight: SPACING.sm },
  progress: { gap: SPACING.xs, marginTop: 2 },
});
