import type { AssistantServerEvents } from '../assistant/assistantEvents.ts';
import type { ImportServerEvents } from '../imports/import.schema.ts';
import type { PlanClientEvents, PlanServerEvents } from '../plans/planEvents.ts';

export type ServerEvents = AssistantServerEvents & ImportServerEvents & PlanServerEvents;
export type ClientEvents = PlanClientEvents;
