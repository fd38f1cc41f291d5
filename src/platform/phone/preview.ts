import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';

import type { CreatePreview } from '../pickers';

const JPEG_QUALITY = 0.7;

// Native bitmaps are released explicitly, because one full-size photo can take 200 MB.

export const createPhonePreview: CreatePreview = async (uri, mime, maxSide) => {
  const original = mime.startsWith('video/')
    ? await loadFirstFrame(uri, maxSide)
    : await renderImage(uri);
  const scale = Math.min(1, maxSide / Math.max(original.width, original.height));
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const size = { width: scaleLength(original.width), height: scaleLength(original.height) };
  const resized = await renderImage(original, size).finally(() => original.release());
  const saved = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => resized.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => file.delete());
};

/** Loading applies the EXIF orientation, and bypasses the image caches. */
function renderImage(
  source: string | ImageRef | VideoThumbnail,
  size?: { width: number; height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

async function loadFirstFrame(uri: string, maxSide: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: maxSide,
      maxHeight: maxSide,
    });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame for time 0');
    return frame;
  } finally {
    player.release();
  }
}
