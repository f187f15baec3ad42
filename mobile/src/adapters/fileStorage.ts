/** Files that the system never evicts. Paths are relative, with `/` as the separator. */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Creates missing directories. A failed write leaves the previous content in place. */
  writeFile: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Resolves to a URI that an image view can load. */
  getFileUri: (path: string) => Promise<string>;
  /** Has no trailing slash. */
  getDirectoryUri: (path: string) => string;
  getAvailableBytes: () => Promise<number>;
}
