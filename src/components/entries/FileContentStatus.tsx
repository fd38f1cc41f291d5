import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type ErrorKind, getErrorKind, getErrorMessage } from '../../lib/errors';
import { RADIUS, SPACING, useAppTheme } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Buttons';
import { MonoText } from '../Typography';
import type { FileContent } from './use-file-content';
import { computeFraction, ProgressBar } from '../progress/ProgressBar';

const STAGE_LABELS = { downloading: 'Downloading', decrypting: 'Decrypting' };

const ERROR_HINTS: Partial<Record<ErrorKind, string>> = {
  'file-offline':
    'It opens when you are back online. Keep offline stores a file for times like this.',
  damaged: 'Restore it from a backup, or add it again.',
  'not-found': 'It may have been deleted on another device. Refresh the vault.',
  relink: 'Link the account again under Providers.',
};

/** The progress or the error of `content`. Renders nothing once it has loaded. */
export function FileContentStatus({
  content,
  fileSize,
}: {
  content: FileContent<unknown>;
  fileSize: number;
}): ReactElement | null {
  const { colors } = useAppTheme();
  const stage = useStore(content.progress, (state) => state.stage);
  const percent = useStore(content.progress, ({ bytesDone }) =>
    Math.floor(100 * computeFraction(bytesDone, fileSize)),
  );
  if (content.value !== undefined) return null;

  if (!content.error) {
    return (
      <View style={[styles.progress, { backgroundColor: colors.sheet }]}>
        <MonoText>
          {STAGE_LABELS[stage]} · {percent}%
        </MonoText>
        <ProgressBar label={STAGE_LABELS[stage]} fraction={percent / 100} />
      </View>
    );
  }

  const errorKind = getErrorKind(content.error);
  const isWaitingForNetwork = errorKind === 'needs-wifi' || errorKind === 'file-offline';
  return (
    <Banner
      icon={isWaitingForNetwork ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isWaitingForNetwork ? 'neutral' : 'error'}
      message={getErrorMessage(content.error)}
      hint={ERROR_HINTS[errorKind]}
    >
      {errorKind === 'needs-wifi' ? (
        <Button label="Use mobile data" onPress={content.allowCellular} />
      ) : (
        <Button label="Retry" onPress={content.reloadValue} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'center',
    width: 200,
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.banner,
  },
});
