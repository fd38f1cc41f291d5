import { readFileSync } from 'node:fs';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const PHOTO: TestFile = {
  name: 'dusk.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('test/fixtures/dusk.jpg'),
};
export const VIDEO: TestFile = {
  name: 'clip.mp4',
  mimeType: 'video/mp4',
  buffer: readFileSync('test/fixtures/clip.mp4'),
};

export function createTextFile(name: string, content = `content of ${name}`): TestFile {
  return { name, mimeType: '', buffer: Buffer.from(content) };
}
