export interface FileReader {
  size: number;
  /** Up to `length` fresh bytes from `offset`: maybe fewer, none at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends. The caller may reuse `bytes` once this resolves. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Files by URI. Folder URIs have no trailing slash: join with `/`. */
export interface Files {
  /** Kept until uninstall. It can move between launches: never store it. */
  documents: string;
  /** The system may empty it. Pickers and recorders leave plain files here. */
  cache: string;
  /** Throws when the file is absent. */
  open(uri: string): Promise<FileReader>;
  /** Starts an empty file, making its folders. Throws when it exists. */
  create(uri: string): Promise<FileWriter>;
  /** Makes a folder and its parents. One that exists is left alone. */
  makeFolder(uri: string): Promise<void>;
  /** Null when there is no such file. */
  size(uri: string): Promise<number | null>;
  /** The names of a folder's files and folders, or none when it is absent. */
  list(uri: string): Promise<string[]>;
  /** Removes a file or a whole folder. An absent one is fine. */
  remove(uri: string): Promise<void>;
  /** Free bytes, or null when the system will not say. */
  freeSpace(): Promise<number | null>;
  /** Every plain file or folder that a picker, camera or recorder has left. */
  leftovers(): Promise<string[]>;
  /** What an image view or a player loads. Valid until the file is removed. */
  displayUri(uri: string, mime: string): Promise<string>;
}
