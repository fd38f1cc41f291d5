import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { CheckIcon, LONG_PRESS_MS } from '../../components/ListRow';
import { type EntryItemProps, StatusIcon } from '../../components/entries/EntryRow';
import { CATEGORY_TILES } from '../../components/entries/EntryThumbnail';
import { useEntryStatus } from '../../components/entries/use-entry-status';
import { usePreviewUri } from '../../hooks/use-preview-uri';
import { categoryOf } from '../../lib/tree/category';
import { RADIUS, SPACING, useAppTheme, useToneColors } from '../../theme';

export const GridCell = memo(function GridCell({
  vault,
  entry,
  size,
  isSelected,
  onPress,
  onShowActions,
}: EntryItemProps & { size: number }): ReactElement {
  const category = categoryOf(entry);
  const { icon, tone } = CATEGORY_TILES[category];
  const { color, backgroundColor } = useToneColors(tone);
  const { colors } = useAppTheme();
  const uri = usePreviewUri(vault, entry);
  const status = useEntryStatus(vault, entry.id);
  const badgeStyle = [styles.badge, { backgroundColor: colors.background }];

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={status ? `${entry.name}, ${status.label}` : entry.name}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress(entry)}
      onLongPress={() => onShowActions(entry)}
      style={({ pressed }) => [
        styles.cell,
        { width: size, height: size, backgroundColor },
        pressed && styles.pressed,
      ]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name={icon} size={40} color={color} />
          <Text
            variant="bodySmall"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {entry.name}
          </Text>
        </>
      )}
      {uri !== null && category === 'video' && (
        <View style={[badgeStyle, styles.videoBadge]}>
          <Icon name="play" size={18} />
        </View>
      )}
      {status && (
        <View style={[badgeStyle, styles.statusBadge]}>
          <StatusIcon status={status} />
        </View>
      )}
      {isSelected !== undefined && (
        <View style={[badgeStyle, styles.selectionBadge]}>
          <CheckIcon isChecked={isSelected} />
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  pressed: { opacity: 0.7 },
  name: { maxWidth: '100%', textAlign: 'center' },
  badge: { position: 'absolute', padding: 2, borderRadius: RADIUS.pill },
  videoBadge: { left: 6, bottom: 6 },
  statusBadge: { right: 6, bottom: 6 },
  selectionBadge: { right: 6, top: 6 },
});
