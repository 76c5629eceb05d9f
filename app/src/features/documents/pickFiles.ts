import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';

/** `size` is null when the file's provider does not say. */
export type PickedFile = {name: string; size: number | null; read(): Promise<Blob>};

/** Opens the system's picker, which needs no permission. Gives nothing when it is dismissed. */
export async function pickFiles(): Promise<PickedFile[]> {
  try {
    const picked = await pick({allowMultiSelection: true});
    return picked.map(({name, size, uri}) => ({
      name: name ?? 'Added file',
      size,
      read: async () => (await fetch(uri)).blob(),
    }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}
