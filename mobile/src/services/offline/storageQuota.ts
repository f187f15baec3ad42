import { MAX_OFFLINE_STORAGE_BYTES } from '@wayfinch/common';
import type { FileStorage } from '../../adapters/fileStorage';

/** Downloads leave this much of the disk free, so that the mutation queue can still be written. */
export const MIN_FREE_DISK_BYTES = 50 * 1024 * 1024;

export type StorageLimit = 'capExceeded' | 'diskFull';

export class StorageLimitError extends Error {
  override readonly name = 'StorageLimitError';
  readonly limit: StorageLimit;

  constructor(limit: StorageLimit, requiredBytes: number) {
    super(`Storing ${requiredBytes} more bytes is refused: ${limit}`);
    this.limit = limit;
  }
}

/** Enforces the cap and the free disk space across all downloads. */
export function createStorageQuota(fileStorage: FileStorage, getUsedBytes: () => number) {
  /** The bytes of running writes, which `getUsedBytes` does not include yet. */
  let reservedBytes = 0;

  async function assertSpace(additionalBytes = 0): Promise<void> {
    const availableBytes = await fileStorage.getAvailableBytes();
    const requiredBytes = reservedBytes + additionalBytes;
    if (getUsedBytes() + requiredBytes > MAX_OFFLINE_STORAGE_BYTES) {
      throw new StorageLimitError('capExceeded', requiredBytes);
    }
    if (availableBytes - requiredBytes < MIN_FREE_DISK_BYTES) {
      throw new StorageLimitError('diskFull', requiredBytes);
    }
  }

  /** Runs `write`, which adds `additionalBytes`, or rejects with a StorageLimitError. */
  async function runWrite(additionalBytes: number, write: () => Promise<void>): Promise<void> {
    reservedBytes += additionalBytes;
    try {
      if (additionalBytes > 0) await assertSpace();
      await write();
    } catch (error) {
      // Another app can fill the disk during the write, and no error code identifies that.
      await assertSpace();
      throw error;
    } finally {
      reservedBytes -= additionalBytes;
    }
  }

  return { assertSpace, runWrite };
}

export type StorageQuota = ReturnType<typeof createStorageQuota>;
