import type { ReportTargetType } from '@wayfinch/common';
import { adTargetModel } from './adTarget.model.ts';
import { commentTargetModel } from './commentTarget.model.ts';
import { postTargetModel } from './postTarget.model.ts';
import { profileTargetModel } from './profileTarget.model.ts';
import { replyTargetModel } from './replyTarget.model.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

export const MODEL_BY_TARGET_TYPE: Record<ReportTargetType, ReportTargetModel> = {
  post: postTargetModel,
  comment: commentTargetModel,
  profile: profileTargetModel,
  message: replyTargetModel,
  ad: adTargetModel,
};
