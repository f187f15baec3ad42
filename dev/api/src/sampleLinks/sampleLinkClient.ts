import {
  PostAccessError,
  type LinkMetadataClient,
} from '@wayfinch/backend/src/clients/linkMetadataClient.ts';
import { getPostLink } from '@wayfinch/common';
import { renderCover } from './renderPostImage.ts';
import { SAMPLE_POSTS, type SamplePost } from './samplePosts.ts';

/** Answers from SAMPLE_POSTS and contacts no platform. */
export function createSampleLinkClient(): LinkMetadataClient {
  const posts = Object.values<SamplePost>(SAMPLE_POSTS);
  return {
    fetchPost: async (link) => {
      const post = posts.find(({ url }) => getPostLink(url).url === link.url);
      if (!post) throw new PostAccessError('PLATFORM_UNREACHABLE', 'url is not in SAMPLE_POSTS');
      if (post.errorCode) throw new PostAccessError(post.errorCode, post.description);
      return {
        title: post.title ?? null,
        caption: post.caption ?? null,
        cover: post.coverText ? await renderCover(post.coverText) : null,
      };
    },
  };
}
