import sharp from 'sharp';

export function createSolidImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}
