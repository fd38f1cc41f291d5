import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../theme';
import { MonoText } from './Typography';

export function PropertyRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyLarge">{label}</Text>
      <MonoText style={styles.value}>{value}</MonoText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 14,
  },
  value: { flex: 1, fontSize: 13, textAlign: 'right' },
});
