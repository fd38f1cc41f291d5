import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING, type Tone } from '../theme';
import { type IconName, IconTile } from './Icon';
import { Logo } from './Logo';
import { SecondaryText } from './Typography';

interface Props {
  /** Defaults to the app's logo. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centered icon, title and message. `children` are the controls below them. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={72} /> : <Logo />}
      <Text
        role="heading"
        variant="headlineSmall"
        numberOfLines={3}
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      <SecondaryText variant="bodyMedium" style={styles.text}>
        {message}
      </SecondaryText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: SPACING.md },
  controls: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.gutter },
});
