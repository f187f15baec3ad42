export interface AssistantServerEvents {}
