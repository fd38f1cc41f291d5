import { Image } from 'expo-image';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import useLatestCallback from 'use-latest-callback';

import { CurrentMedia, type LoadedImage } from './CurrentMedia';
import { UnsupportedFormatNotice } from './StatusLayer';
import type { FileProps } from './use-plaintext-uri';
import { usePreviewUri } from '../../hooks/use-preview-uri';
import type { FileEntry } from '../../lib/tree/entry';
import type { Vault } from '../../services/vault';

interface Size {
  width: number;
  height: number;
}

interface Props {
  vault: Vault;
  files: FileEntry[];
  index: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onSwipeDown: () => void;
}

/** Every page shows its preview at once. Only the current page is decrypted in full. */
export function MediaPager({
  vault,
  files,
  index,
  onIndexChange,
  onTap,
  onSwipeDown,
}: Props): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const [size, setSize] = useState<Size | null>(null);
  const [loadedImage, setLoadedImage] = useState<LoadedImage | null>(null);
  const currentFile = files[index];

  // The gallery owns its index, so it is moved whenever a button or a video swipe changes `index`.
  useEffect(() => {
    if (galleryIndexRef.current !== index) galleryRef.current?.setIndex(index);
  }, [index]);
  const handleGalleryIndexChange = useLatestCallback((newIndex: number) => {
    galleryIndexRef.current = newIndex;
    onIndexChange(newIndex);
  });

  function handleVideoSwipe(direction: SwipeDirection): void {
    if (direction === 'down') onSwipeDown();
    else onIndexChange(direction === 'left' ? index + 1 : index - 1);
  }

  const renderPage = useCallback(
    (file: FileEntry) => (
      <MediaPage
        vault={vault}
        file={file}
        size={size}
        imageUri={loadedImage?.entryId === file.id ? loadedImage.uri : null}
      />
    ),
    [vault, size, loadedImage],
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <Gallery
        ref={galleryRef}
        data={files}
        keyExtractor={({ id }) => id}
        renderItem={renderPage}
        initialIndex={index}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        onIndexChange={handleGalleryIndexChange}
        onTap={onTap}
        onSwipe={(direction) => direction === 'down' && onSwipeDown()}
      />
      {currentFile && (
        <CurrentMedia
          key={currentFile.id}
          vault={vault}
          file={currentFile}
          onImageChange={setLoadedImage}
          onVideoSwipe={handleVideoSwipe}
        />
      )}
    </View>
  );
}

function MediaPage({
  vault,
  file,
  size,
  imageUri,
}: FileProps & { size: Size | null; imageUri: string | null }): ReactElement {
  const previewUri = usePreviewUri(vault, file);
  const [outcome, setOutcome] = useState<{ uri: string; isDecoded: boolean } | null>(null);
  const isDecoded = outcome?.uri === imageUri ? outcome.isDecoded : undefined;
  // The preview is a separate image, because iOS writes a `placeholder` to the disk cache.
  return (
    <View style={size}>
      {previewUri !== null && !isDecoded && (
        <Image
          source={{ uri: previewUri }}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {imageUri !== null && (
        <Image
          source={{ uri: imageUri }}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={false}
          accessibilityLabel={file.name}
          onLoad={() => setOutcome({ uri: imageUri, isDecoded: true })}
          onError={() => setOutcome({ uri: imageUri, isDecoded: false })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDecoded === false && <UnsupportedFormatNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
