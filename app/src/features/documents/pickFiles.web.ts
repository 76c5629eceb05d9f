export type PickedFile = {name: string; size: number | null; read(): Promise<Blob>};

export function pickFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', multiple: true});
  return new Promise(resolve => {
    const finish = (): void =>
      resolve(
        Array.from(input.files ?? [], file => ({
          name: file.name,
          size: file.size,
          read: async () => file,
        })),
      );
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
