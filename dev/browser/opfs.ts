// Paths such as `/documents/media/1` in the origin private file system.

export function splitPath(path: string): [folder: string, name: string] {
  const cut = path.lastIndexOf('/');
  return [path.slice(0, cut), path.slice(cut + 1)];
}

export async function folderAt(
  path: string,
  options?: { create: boolean }
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
}

export async function fileAt(
  path: string,
  options?: { create: boolean }
): Promise<FileSystemFileHandle> {
  const [folder, name] = splitPath(path);
  return (await folderAt(folder, options)).getFileHandle(name, options);
}

export const unlessAbsent = <T>(work: Promise<T>): Promise<T | null> =>
  work.catch((error: Error) => {
    if (['NotFoundError', 'TypeMismatchError'].includes(error.name)) {
      return null;
    }
    throw error;
  });

export async function namesIn(path: string): Promise<string[]> {
  const folder = await unlessAbsent(folderAt(path));
  return folder ? Array.fromAsync(folder.keys()) : [];
}

export async function removeAt(path: string): Promise<void> {
  const [parent, name] = splitPath(path);
  await unlessAbsent(
    folderAt(parent).then(folder =>
      folder.removeEntry(name, { recursive: true })
    )
  );
}
