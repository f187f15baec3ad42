import { ApiError } from '@wayfinch/common';

/** The model declined the call. A caller that does not handle it reports AI_UNAVAILABLE. */
export class AiRefusalError extends ApiError {
  constructor(taskName: string) {
    super('AI_UNAVAILABLE', `The model refused ${taskName}`);
  }
}
