import type { AssistantServerEvents } from '../assistant/assistantEvents.ts';
import type { PlanClientEvents, PlanServerEvents } from '../plans/planEvents.ts';

export type ServerEvents = AssistantServerEvents & PlanServerEvents;
export type ClientEvents = PlanClientEvents;
