import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePreviewUri } from '../../hooks/use-preview-uri';
import { type Category, categoryOf } from '../../lib/tree/category';
import type { Entry } from '../../lib/tree/entry';
import type { Vault } from '../../services/vault';
import { RADIUS, type Tone } from '../../theme';
import { type IconName, IconTile } from '../Icon';

export const CATEGORY_TILES: Record<Category, { icon: IconName; tone: Tone }> = {
  folder: { icon: 'folder', tone: 'folder' },
  image: { icon: 'image', tone: 'accent' },
  video: { icon: 'play-box', tone: 'accent' },
  audio: { icon: 'music', tone: 'success' },
  pdf: { icon: 'file-pdf-box', tone: 'error' },
  text: { icon: 'text-box-outline', tone: 'neutral' },
  document: { icon: 'file-document-outline', tone: 'neutral' },
  archive: { icon: 'zip-box-outline', tone: 'neutral' },
  other: { icon: 'file-outline', tone: 'neutral' },
};

/** The preview of `entry` if it has one, and otherwise the icon of its type. */
export function EntryThumbnail({ vault, entry }: { vault: Vault; entry: Entry }): ReactElement {
  const uri = usePreviewUri(vault, entry);
  if (!uri) return <IconTile {...CATEGORY_TILES[categoryOf(entry)]} />;
  return <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: 40, height: 40, borderRadius: RADIUS.tile },
});
