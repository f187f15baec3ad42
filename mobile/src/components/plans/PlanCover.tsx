import type { PlanSummary } from '@wayfinch/common';
import type { ComponentProps } from 'react';
import type { IllustrationName } from '../../config/illustrations';
import { Cover, getCoverGradient } from '../Cover';

const EMPTY_PLAN_ILLUSTRATIONS: IllustrationName[] = ['suitcase', 'map', 'compass'];

interface PlanCoverProps extends Omit<ComponentProps<typeof Cover>, 'gradient' | 'illustrations'> {
  plan: PlanSummary;
  maxIllustrationCount?: number;
}

export function PlanCover({ plan, maxIllustrationCount, ...coverProps }: PlanCoverProps) {
  const illustrations = plan.coverTypes.length > 0 ? plan.coverTypes : EMPTY_PLAN_ILLUSTRATIONS;

  return (
    <Cover
      gradient={getCoverGradient(plan.destinationId ?? plan.id)}
      illustrations={illustrations.slice(0, maxIllustrationCount)}
      {...coverProps}
    />
  );
}
