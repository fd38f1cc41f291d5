import type { CreatePreview } from '../../src/platform/pickers';

export const createBrowserPreview: CreatePreview = async (uri, mime, maxSide) => {
  const source = mime.startsWith('video/')
    ? await loadFirstFrame(uri)
    : await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await jpeg.arrayBuffer());
};

function loadFirstFrame(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), {
    src: uri,
    muted: true,
    currentTime: 0.001,
  });
  return new Promise((resolve, reject) => {
    video.onseeked = () => resolve(video);
    video.onerror = () =>
      reject(new Error(`Video decoding failed with code ${video.error?.code ?? 0}`));
  });
}
