import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SPACING, useAppTheme } from '../theme';
import { SecondaryText } from './Typography';

/** A rounded card of rows with dividers between them. */
export function CardGroup({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <SecondaryText role="heading" variant="labelLarge" style={styles.caption}>
          {title}
        </SecondaryText>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider style={styles.divider} />}
              {child}
            </Fragment>
          ))}
      </View>
      {footer !== undefined && <SecondaryText style={styles.caption}>{footer}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.gutter },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { marginLeft: SPACING.gutter },
});
