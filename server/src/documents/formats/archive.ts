import {buffer} from 'node:stream/consumers';
import yauzl from 'yauzl';
import {Unreadable} from '../unreadable';
import {tidyText} from './legibility';
import {ARCHIVE} from './limits';
import type {Entry} from './reading';

export type Packed = {name: string; size: number; isLocked: boolean; unpack(): Promise<Buffer>};

/** What macOS, Windows and Office leave beside a folder's files. */
const CLUTTER = /(?:^|\/)(?:__MACOSX\/|\.DS_Store$|Thumbs\.db$|desktop\.ini$|~\$|\._)|\/$/i;
/** More than a Word file has parts, and than a ZIP has files with all its clutter. */
const MOST_LISTED = 5000;

/** Lists a ZIP. A file that unpacks to more than its declared size fails, so sizes can be trusted beforehand. */
export async function listArchive(bytes: Uint8Array): Promise<Packed[]> {
  const zip = await yauzl.fromBufferPromise(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    {
      // Names are only shown, never used as paths, so none has to be refused.
      decodeStrings: false,
    },
  );
  if (zip.entryCount > MOST_LISTED) {
    throw new Unreadable('oversized');
  }
  const files: Packed[] = [];
  for await (const entry of zip.eachEntry()) {
    const {generalPurposeBitFlag, fileNameRaw, extraFields} = entry;
    files.push({
      name: yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false),
      size: entry.uncompressedSize,
      isLocked: entry.isEncrypted(),
      unpack: async () => buffer(await zip.openReadStreamPromise(entry)),
    });
  }
  return files.filter(({name}) => !CLUTTER.test(name));
}

/** The files of a ZIP, with those of the ZIPs inside it. One that cannot be had is listed with the reason. */
export async function unpackArchive(top: Packed[]): Promise<Entry[]> {
  const left = {files: ARCHIVE.files, bytes: ARCHIVE.bytes};

  async function entriesOf(file: Packed, name: string, depth: number): Promise<Entry[]> {
    const isArchive = /\.zip$/i.test(name);
    if (file.isLocked) {
      return [{name, state: 'locked'}];
    }
    if (
      file.size > Math.min(ARCHIVE.fileBytes, left.bytes) ||
      (isArchive && depth >= ARCHIVE.depth)
    ) {
      return [{name, state: 'oversized'}];
    }
    left.bytes -= file.size;
    try {
      const bytes = await file.unpack();
      return isArchive
        ? await unpack(await listArchive(bytes), `${name}/`, depth + 1)
        : [{name, bytes}];
    } catch (error) {
      return [{name, state: error instanceof Unreadable ? 'oversized' : 'garbled'}];
    }
  }

  async function unpack(files: Packed[], folder: string, depth: number): Promise<Entry[]> {
    if (files.length > left.files) {
      throw new Unreadable('oversized');
    }
    left.files -= files.length;
    const entries = new Map<Packed, Entry[]>();
    // The smallest go first, so that drawings do not use up the room.
    for (const file of files.toSorted((a, b) => a.size - b.size)) {
      entries.set(file, await entriesOf(file, tidyText(folder + file.name), depth));
    }
    return files.flatMap(file => entries.get(file)!);
  }

  if (top.length === 0) {
    throw new Unreadable('missing');
  }
  return unpack(top, '', 1);
}
