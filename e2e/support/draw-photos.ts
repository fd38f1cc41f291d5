import type { Page } from '@playwright/test';

import type { TestFile } from './files';

/** Draws `count` landscapes. Their EXIF dates are three days apart, ending in December 2026. */
export async function drawPhotos(page: Page, count: number): Promise<TestFile[]> {
  const photos: TestFile[] = [];
  for (let index = 0; index < count; index++) {
    const jpeg = Buffer.from(await page.evaluate(drawLandscape, index), 'base64');
    const date = new Date(Date.UTC(2026, 11, 16 - 3 * index, 12));
    photos.push({
      name: `IMG_${4020 - index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: addExifSegment(jpeg, date, 1),
    });
  }
  return photos;
}

/** Inserts an APP1 segment with the Orientation and DateTime tags after the JPEG's SOI marker. */
export function addExifSegment(jpeg: Buffer, date: Date, orientation: number): Buffer {
  const headers = 'ffe10042 457869660000 4d4d002a00000008';
  const tags = `0002 0112000300000001000${orientation}0000 013200020000001400000026 00000000`;
  const dateTime = `${date.toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' ')}\0`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from((headers + tags).replaceAll(' ', ''), 'hex'),
    Buffer.from(dateTime),
    jpeg.subarray(2),
  ]);
}

function drawLandscape(index: number): string {
  const [width, height] = [1200, 1500];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const hue = [215, 335, 170, 255, 20, 195, 290][index % 7] ?? 0;

  const sky = context.createLinearGradient(0, 0, 0, height * 0.6);
  sky.addColorStop(0, `hsl(${hue} 55% ${38 + (index % 3) * 12}%)`);
  sky.addColorStop(1, `hsl(${25 + (index % 4) * 8} 90% 80%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#fff6dd';
  context.arc(250 + ((index * 330) % 700), 520 + (index % 3) * 60, 95, 0, 2 * Math.PI);
  context.fill();

  for (let layer = 0; layer < 5; layer++) {
    context.beginPath();
    context.moveTo(0, height);
    for (let x = 0; x <= width; x += 6) {
      const phase = index * 1.7 + layer * 2.3;
      context.lineTo(
        x,
        760 +
          layer * 140 +
          80 * Math.sin(x / 210 + phase) +
          34 * Math.sin(x / 83 + 2 * phase) +
          9 * Math.sin(x / 27 + phase),
      );
    }
    context.lineTo(width, height);
    context.fillStyle = `hsl(${hue} 32% ${60 - layer * 11}%)`;
    context.fill();
  }
  return canvas.toDataURL('image/jpeg', 0.9).split(',')[1] ?? '';
}
