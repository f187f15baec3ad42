import type { ImportErrorCode, PostLink } from '@wayfinch/common';

export interface PostMetadata {
  title: string | null;
  caption: string | null;
  /** The bytes as the platform served them, not yet validated. */
  cover: Buffer | null;
}

type PostAccessErrorCode = Exclude<ImportErrorCode, 'TIMEOUT' | 'ANALYSIS_FAILED'>;

export class PostAccessError extends Error {
  override readonly name = 'PostAccessError';
  readonly code: PostAccessErrorCode;

  constructor(code: PostAccessErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface LinkMetadataClient {
  /** Rejects with a PostAccessError. The returned text is untrusted. */
  fetchPost: (link: PostLink, signal: AbortSignal) => Promise<PostMetadata>;
}
