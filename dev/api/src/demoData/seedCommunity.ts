import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { insertFollow } from '@wayfinch/backend/src/models/follow.model.ts';
import { insertReaction } from '@wayfinch/backend/src/models/postReaction.model.ts';
import { updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';
import { createComment } from '@wayfinch/backend/src/services/community/comment.service.ts';
import { createPost } from '@wayfinch/backend/src/services/community/publish.service.ts';
import { createPlan } from '@wayfinch/backend/src/services/plans/plan.service.ts';
import type { NewPost } from '@wayfinch/common';
import { DEMO_AUTHORS, type DemoAuthor } from './demoAuthors.ts';
import { DEMO_POSTS, type DemoPost } from './demoPosts.ts';
import { findOrInsertDemoUser } from './findOrInsertDemoUser.ts';
import { offsetClock } from './offsetClock.ts';

const COMMENT_INTERVAL_MINUTES = 25;

function listOtherAuthors(author: DemoAuthor): DemoAuthor[] {
  return Object.values(DEMO_AUTHORS).filter(({ email }) => email !== author.email);
}

/** Every other demo author follows a host. */
async function seedAuthor(dependencies: Dependencies, author: DemoAuthor): Promise<void> {
  const { database, clock } = dependencies;
  const { homeCity, host } = author;
  const userId = await findOrInsertDemoUser(dependencies, author);
  await updateUserRow(database, userId, { homeCity, hasAcceptedTerms: true });
  if (!host) return;

  await updateUserRow(database, userId, { hostStatus: 'approved' });
  await database
    .insertInto('hostApplications')
    .values({ ...host, userId, submittedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const follower of listOtherAuthors(author)) {
    const followerId = await findOrInsertDemoUser(dependencies, follower);
    await insertFollow(database, { followerId, followeeId: userId, createdAt: clock.now() });
  }
}

/** For a route, also creates the plan that the post shares. */
async function prepareNewPost(
  dependencies: Dependencies,
  userId: string,
  { city, text, subject }: DemoPost,
): Promise<NewPost> {
  const fields = { id: randomUUID(), city, text };
  const getPlaceId = (slug: string) =>
    getCatalogPlaceId(city.toLowerCase().replaceAll(' ', '-'), slug);
  if (typeof subject === 'string') {
    return { ...fields, type: 'recommendation', placeId: getPlaceId(subject), photoIds: [] };
  }

  const planId = randomUUID();
  const stops = subject.days.flatMap((slugs, dayIndex) =>
    slugs.map((slug) => ({ id: randomUUID(), placeId: getPlaceId(slug), dayNumber: dayIndex + 1 })),
  );
  const plan = { title: subject.title, stops };
  await createPlan(dependencies, { userId }, { planId, plan, customPlaces: [] });
  return { ...fields, type: 'route', planId };
}

async function seedPost(dependencies: Dependencies, demoPost: DemoPost): Promise<void> {
  const { author, likeCount, comments = [] } = demoPost;
  const authorId = await findOrInsertDemoUser(dependencies, author);
  const newPost = await prepareNewPost(dependencies, authorId, demoPost);
  const { id: postId } = await createPost(dependencies, authorId, newPost);

  for (const liker of listOtherAuthors(author).slice(0, likeCount)) {
    const userId = await findOrInsertDemoUser(dependencies, liker);
    await insertReaction(dependencies.database, { reaction: 'like', postId, userId });
  }
  for (const [index, [commenter, text]] of comments.entries()) {
    await createComment(
      offsetClock(dependencies, { minutes: (index + 1) * COMMENT_INTERVAL_MINUTES }),
      await findOrInsertDemoUser(dependencies, commenter),
      { id: randomUUID(), postId, text },
    );
  }
}

/** Adds the demo authors and their posts, unless the database already holds a post. */
export async function seedCommunity(dependencies: Dependencies): Promise<void> {
  const firstPostQuery = dependencies.database.selectFrom('posts').select('id').limit(1);
  if (await firstPostQuery.executeTakeFirst()) return;

  await Promise.all(Object.values(DEMO_AUTHORS).map((author) => seedAuthor(dependencies, author)));
  for (const demoPost of DEMO_POSTS) {
    await seedPost(offsetClock(dependencies, { hours: -demoPost.ageHours }), demoPost);
  }
}
