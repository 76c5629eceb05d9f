const LONGEST = 28;
const KEPT_START = 12;

const withoutEnd = (name: string): string => `${name.slice(0, LONGEST).trimEnd()}…`;
const withoutMiddle = (name: string): string =>
  `${name.slice(0, KEPT_START).trimEnd()}…${name.slice(KEPT_START - LONGEST).trimStart()}`;

/** How many characters of whole words begin every name, such as the solicitation number. */
function sharedStart([first = '', ...others]: string[]): number {
  const gaps = others.length > 0 ? [...first.matchAll(/[ _-]+(?=[a-z]{2})/gi)] : [];
  const ends = gaps.map(gap => gap.index + gap[0].length);
  return Math.max(
    0,
    ...ends.filter(end => others.every(other => other.startsWith(first.slice(0, end)))),
  );
}

/** Short labels for a bid's files. A long name loses its end or its middle, but never what tells it from another. */
export function fileLabels(names: string[]): string[] {
  const shared = sharedStart(names);
  const own = names.map(name => name.slice(shared));
  return own.map(name => {
    const tellsApart = (cut: (name: string) => string): boolean =>
      own.every(other => other === name || cut(other) !== cut(name));
    const cut = name.length > LONGEST + 1 && [withoutEnd, withoutMiddle].find(tellsApart);
    return cut ? cut(name) : name;
  });
}
