import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useTransferRate } from '../../hooks/use-transfer-rate';
import { formatShortDuration, formatSize } from '../../lib/labels';
import type { BatchProgress } from '../../lib/vault/batch';
import { RADIUS, SPACING, useAppTheme } from '../../theme';
import { MonoText, SecondaryText } from '../Typography';
import { computeFraction, ProgressBar } from './ProgressBar';
import { ProgressRing } from './ProgressRing';

/** `children` is the card's icon button. */
export function ProgressCard({
  title,
  progress,
  children,
}: PropsWithChildren<{ title: string; progress: BatchProgress }>): ReactElement {
  const { colors, dark } = useAppTheme();
  const { filesDone, filesTotal, bytesDone, bytesTotal } = progress;
  const rate = useTransferRate(bytesDone);
  const fraction =
    bytesTotal > 0
      ? computeFraction(bytesDone, bytesTotal)
      : computeFraction(filesDone, filesTotal);
  const metrics = [
    `${filesDone}/${filesTotal}`,
    formatSize(bytesTotal),
    ...(rate ? [`${formatSize(rate)}/s`] : []),
  ];

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: dark ? colors.sheet : colors.card, borderColor: colors.outlineVariant },
      ]}
    >
      <ProgressRing
        fraction={fraction}
        text={
          rate
            ? formatShortDuration((bytesTotal - bytesDone) / rate)
            : `${Math.floor(fraction * 100)}%`
        }
      />
      <View style={styles.details}>
        <Text variant="labelLarge" numberOfLines={1}>
          {title}
        </Text>
        <ProgressBar label={title} fraction={fraction} />
        <View>
          <MonoText numberOfLines={1}>
            {filesTotal > 0 ? metrics.join(' · ') : 'Preparing'}
          </MonoText>
          <SecondaryText>Leaving the app pauses this.</SecondaryText>
        </View>
      </View>
      <View style={styles.button}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.14)',
  },
  button: { minWidth: SPACING.md },
  details: { flex: 1, gap: SPACING.xs, marginLeft: SPACING.md, marginRight: SPACING.xs },
});
