import type { CalendarDate } from '@wayfinch/common';
import { AiRefusalError } from '../../clients/aiRefusalError.ts';
import type { ClarificationRequest, ParsedRequest } from '../../clients/aiRequest.schema.ts';
import { sanitizeModelText } from '../../clients/sanitizeModelText.ts';
import { answerQuestion } from './answerQuestion.ts';
import { getItineraryOutline, loadConversation, type Conversation } from './conversation.ts';
import {
  completeReply,
  type GeneratedReply,
  type ReplyContext,
  type ReplyDraft,
} from './replyContext.ts';
import { createChip, listStarterChips } from './text/chips.ts';
import { planTrip } from './trips/planTrip.ts';
import { reviseTrip } from './trips/reviseTrip.ts';

const MAX_CLARIFICATION_LENGTH = 300;
const MAX_OPTION_LENGTH = 80;
const MAX_OPTION_COUNT = 6;

function parseMessage(
  context: ReplyContext,
  conversation: Conversation,
  today: CalendarDate,
): Promise<ParsedRequest> {
  const { aiClient, messageText, language, signal } = context;
  const { history, currentTrip, pendingTrip, offeredAnswers, plan } = conversation;
  const input = {
    message: messageText,
    history,
    today,
    pendingTrip,
    offeredAnswers,
    currentItinerary: currentTrip && {
      trip: currentTrip.request,
      days: getItineraryOutline(currentTrip),
    },
    plan: plan && { title: plan.title, startDate: plan.startDate, endDate: plan.endDate },
  };
  return aiClient.parseTripRequest(input, { language, signal });
}

function createClarification({ question, options }: ClarificationRequest): ReplyDraft {
  const labels = options
    .slice(0, MAX_OPTION_COUNT)
    .map((option) => sanitizeModelText(option, MAX_OPTION_LENGTH));
  return {
    kind: 'clarification',
    text: sanitizeModelText(question, MAX_CLARIFICATION_LENGTH),
    chips: [...new Set(labels)].filter((label) => label !== '').map(createChip),
  };
}

function createRefusal({ translate }: ReplyContext): ReplyDraft {
  return {
    kind: 'refusal',
    text: translate('assistant.refusal'),
    chips: listStarterChips(translate),
  };
}

async function draftReply(
  context: ReplyContext,
  conversation: Conversation,
  request: ParsedRequest,
): Promise<ReplyDraft> {
  switch (request.kind) {
    case 'itinerary':
      return planTrip(context, request.trip);
    case 'revision':
      return reviseTrip(context, conversation.currentTrip, request.operations);
    case 'question':
      return answerQuestion(context, conversation, request);
    case 'clarification':
      return createClarification(request);
    case 'refusal':
      return createRefusal(context);
  }
}

export async function generateReply(
  context: ReplyContext,
  today: CalendarDate,
): Promise<GeneratedReply> {
  await context.reportStage('parsing');
  const conversation = await loadConversation(context);
  try {
    const request = await parseMessage(context, conversation, today);
    return completeReply(request, await draftReply(context, conversation, request));
  } catch (error) {
    if (!(error instanceof AiRefusalError)) throw error;
    return completeReply({ kind: 'refusal' }, createRefusal(context));
  }
}
