import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobCards } from './JobCards';
import { SPACING } from '../../theme';

/** The bottom padding that lets a list scroll clear of a progress card and the floating button. */
export const FLOATING_STACK_CLEARANCE = 200;

/** Floats the running jobs, followed by `children`, over the bottom of the parent view. */
export function FloatingStack({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.stack}>
      <JobCards />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.md,
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
});
