import {createCanvas, type Canvas} from '@napi-rs/canvas';

/** A picture of a page, with a byte for each pixel from black to white. `scale` is in pixels to the point. */
export type Grey = {pixels: Uint8Array; width: number; height: number; scale: number};

export const WHITE = 255;

/** What `paint` draws on a white canvas. */
export async function painted(
  {width, height, scale}: Omit<Grey, 'pixels'>,
  paint: (canvas: Canvas) => unknown,
): Promise<Grey> {
  const canvas = createCanvas(Math.ceil(width), Math.ceil(height));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  await paint(canvas);
  const {data} = context.getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint8Array(data.length / 4);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = (data[at * 4]! + data[at * 4 + 1]! + data[at * 4 + 2]!) / 3;
  }
  return {pixels, width: canvas.width, height: canvas.height, scale};
}

/** Turns a picture anticlockwise by whole quarters, and by `skew` in radians. */
export function turned(picture: Grey, quarters: number, skew: number): Grey {
  const {pixels: source, width: across, height: down} = picture;
  const [width, height] = quarters % 2 === 0 ? [across, down] : [down, across];
  const angle = (quarters * Math.PI) / 2 + skew;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) * cos - (row - height / 2) * sin + across / 2;
      const y = (column - width / 2) * sin + (row - height / 2) * cos + down / 2;
      if (x >= 0 && y >= 0 && x < across - 1 && y < down - 1) {
        const at = Math.floor(y) * across + Math.floor(x);
        const right = x - Math.floor(x);
        const upper = source[at]! + (source[at + 1]! - source[at]!) * right;
        const lower =
          source[at + across]! + (source[at + across + 1]! - source[at + across]!) * right;
        pixels[row * width + column] = Math.round(upper + (lower - upper) * (y - Math.floor(y)));
      }
    }
  }
  return {...picture, pixels, width, height};
}

/** As a PGM file, which Tesseract reads. */
export const fileOf = ({pixels, width, height}: Grey): Buffer =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
