export type RowPlace = {file: number; offset: number; length: number};

const ROWS_PER_PAGE = 2 ** 14;
const FIELDS = 4;

/** Where every row of a load lies, at 32 bytes a row. Two jobs may share a key, so check a row once it is read. */
export class RowIndex {
  readonly #pages: Float64Array[] = [];
  #count = 0;

  add(key: number, {file, offset, length}: RowPlace): void {
    const at = (this.#count % ROWS_PER_PAGE) * FIELDS;
    const page = (this.#pages[Math.floor(this.#count / ROWS_PER_PAGE)] ??= new Float64Array(
      ROWS_PER_PAGE * FIELDS,
    ).fill(-1));
    page[at] = key;
    page[at + 1] = file;
    page[at + 2] = offset;
    page[at + 3] = length;
    this.#count++;
  }

  rowsOf(keys: number[]): Map<number, RowPlace[]> {
    const rows = new Map(keys.map(key => [key, [] as RowPlace[]]));
    for (const page of this.#pages) {
      for (let at = 0; at < page.length; at += FIELDS) {
        rows
          .get(page[at]!)
          ?.push({file: page[at + 1]!, offset: page[at + 2]!, length: page[at + 3]!});
      }
    }
    return rows;
  }
}
