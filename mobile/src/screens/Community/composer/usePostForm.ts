import {
  createSharedRoute,
  MAX_POST_LENGTH,
  newPostSchema,
  type SharedRoute,
} from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlan } from '../../../hooks/usePlan';
import { usePlanTexts } from '../../../hooks/usePlanTexts';
import type { PostDraft } from '../../../services/postDraft';

interface PostFormErrors {
  /** About the place of a recommendation, or the plan of a route. */
  subject?: string | null;
  title?: string | null;
  text?: string | null;
  city?: string | null;
}

function getDefaultCity({ type, place }: PostDraft, route: SharedRoute | null): string | null {
  if (type === 'recommendation') return place?.city ?? null;
  return route?.stops.find((stop) => stop.place.city)?.place.city ?? null;
}

/** Derives what `draft` would publish. `newPost` is null while the draft has errors. */
export function usePostForm(draft: PostDraft) {
  const { t } = useTranslation('community', { keyPrefix: 'composer.errors' });
  const { formatNumber } = useFormatters();
  const { validateTitle } = usePlanTexts();
  const planResult = usePlan(draft.type === 'route' ? draft.planId : null);
  const { plan } = planResult;
  const route = useMemo(
    () => plan && createSharedRoute(plan, draft.title ?? plan.title),
    [plan, draft.title],
  );
  const city = draft.city ?? getDefaultCity(draft, route);
  const title = route?.overview.title;
  const result = newPostSchema.safeParse({ ...draft, city, title, placeId: draft.place?.id });
  const findIssue = (field: string) => result.error?.issues.find(({ path }) => path[0] === field);

  function validateSubject(): string | null {
    if (draft.type === 'recommendation') return draft.place ? null : t('placeRequired');
    if (!route) return t('planRequired');
    return route.stops.length > 0 ? null : t('noShareableStops');
  }

  function validateText(): string | null {
    const issue = findIssue('text');
    if (!issue) return null;
    if (issue.code === 'too_big') return t('textTooLong', { limit: formatNumber(MAX_POST_LENGTH) });
    return t('textRequired');
  }

  const errors: PostFormErrors = {
    subject: validateSubject(),
    title: route && validateTitle(route.overview.title),
    text: validateText(),
    city: findIssue('city') && t('cityRequired'),
  };
  const newPost = result.success && !errors.subject ? result.data : null;
  return { planResult, route, city, errors, newPost };
}

export type PostForm = ReturnType<typeof usePostForm>;
