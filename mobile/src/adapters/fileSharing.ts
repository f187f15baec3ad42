interface SharedJsonFile {
  title: string;
  fileName: string;
  json: string;
}

export interface FileSharing {
  /** Opens the system share sheet. Also resolves when the user dismisses it. */
  shareJsonFile: (file: SharedJsonFile) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
}
