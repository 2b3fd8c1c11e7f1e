import type { Locator } from '@playwright/test';
import { encode } from 'jpeg-js';

const BACKGROUND_COLOR = [201, 168, 128];
// A plate of food, topmost circle first. Lengths are fractions of the image's shorter side.
const CIRCLES = [
  { x: 0.02, y: 0.16, radius: 0.09, color: [214, 69, 50] },
  { x: 0.14, y: -0.03, radius: 0.15, color: [98, 156, 72] },
  { x: -0.12, y: -0.04, radius: 0.18, color: [238, 196, 104] },
  { x: 0, y: 0, radius: 0.35, color: [240, 237, 230] },
  { x: 0, y: 0, radius: 0.43, color: [252, 251, 248] },
];
const BYTES_PER_PIXEL = 4;

function getColor(x: number, y: number): number[] {
  const topCircle = CIRCLES.find(
    (circle) => Math.hypot(x - circle.x, y - circle.y) < circle.radius,
  );
  return topCircle?.color ?? BACKGROUND_COLOR;
}

export function createJpeg({ width = 640, height = 480 } = {}): Buffer {
  const scale = Math.min(width, height);
  const data = Buffer.alloc(width * height * BYTES_PER_PIXEL);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const color = getColor((column - width / 2) / scale, (row - height / 2) / scale);
      data.set(color, (row * width + column) * BYTES_PER_PIXEL);
    }
  }
  return encode({ data, width, height }, 80).data;
}

export function toJpegFile(jpeg: Buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg };
}

/** Clicks the control that opens the camera or the library, and selects `jpeg`. */
export async function pickPhoto(control: Locator, jpeg = createJpeg()): Promise<void> {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(toJpegFile(jpeg));
}
