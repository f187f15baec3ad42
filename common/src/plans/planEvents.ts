export interface PlanServerEvents {}
export interface PlanClientEvents {}
