import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SPACING } from '../../theme';

/** Centers `children` over the content without intercepting gestures around them. */
export function StatusLayer({ children }: PropsWithChildren): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>;
}

export function UnsupportedFormatNotice(): ReactElement {
  return (
    <StatusLayer>
      <Banner
        icon="eye-off-outline"
        tone="neutral"
        message="This device cannot show this format."
        hint="The file is intact. Export or share it to open it in another app."
      />
    </StatusLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: SPACING.gutter, pointerEvents: 'box-none' },
});
