/** A decoded picture as pdf.js gives it. `kind` is 1 for one bit a pixel, 2 for RGB and 3 for RGBA. */
export type Picture = {width: number; height: number; kind?: number; data?: Uint8Array};

const DARK = 170;

function isDark({width, kind = 1, data}: Picture, x: number, y: number): boolean {
  if (kind === 1) {
    const byte = data![y * Math.ceil(width / 8) + Math.floor(x / 8)]!;
    return Math.floor(byte / 2 ** (7 - (x % 8))) % 2 === 0;
  }
  const at = (y * width + x) * (kind + 1);
  const isClear = kind === 3 && data![at + 3]! < 100;
  return !isClear && data![at]! + data![at + 1]! + data![at + 2]! < DARK * 3;
}

/** Whether a small picture shows a ticked box or an empty one. Null when it shows no box. */
export function tickIn(picture: Picture): boolean | null {
  const {width, height, data} = picture;
  if (!data || width < 6 || height < 6) {
    return null;
  }
  const inked: [number, number][] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (isDark(picture, x, y)) {
        inked.push([x, y]);
      }
    }
  }
  const [across, down] = [0, 1].map(axis => {
    const places = inked.map(point => point[axis]!);
    const from = places.reduce((a, b) => Math.min(a, b), Infinity);
    const size = places.reduce((a, b) => Math.max(a, b), 0) - from + 1;
    return {size, shares: places.map(place => (place - from + 0.5) / size), places};
  }) as [Axis, Axis];
  const hasSides = (one: Axis, other: Axis): boolean =>
    [(share: number) => share < 0.15, (share: number) => share > 0.85].every(
      isAtEdge =>
        new Set(other.places.filter((_, index) => isAtEdge(one.shares[index]!))).size >
        other.size * 0.75,
    );
  if (across.size < 5 || !hasSides(across, down) || !hasSides(down, across)) {
    return null;
  }
  const isInner = (share: number): boolean => share > 0.25 && share < 0.75;
  const inner = inked.filter((_, at) => isInner(across.shares[at]!) && isInner(down.shares[at]!));
  const share = inner.length / ((across.size * down.size) / 4);
  // A solid square is a bullet.
  return share > 0.95 ? null : share > 0.08;
}

type Axis = {size: number; shares: number[]; places: number[]};
