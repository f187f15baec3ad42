import type { CalendarDate, Plan, Stop, StopsOverview, TravelMode } from '@wayfinch/common';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

export interface PlanTables {
  folders: {
    id: string;
    name: string;
    ownerId: string;
    inviteCode: string;
    updatedAt: Date;
  };
  folderMembers: {
    folderId: string;
    userId: string;
    joinOrder: GeneratedAlways<number>;
  };
  plans: {
    id: string;
    ownerId: string;
    folderId: string | null;
    title: string;
    startDate: CalendarDate | null;
    endDate: CalendarDate | null;
    dayCount: number;
    travelMode: TravelMode;
    isRoundTrip: boolean;
    accommodationId: string | null;
    sourcePostId: string | null;
    sourceAuthorId: string | null;
    dayStartTimes: JSONColumnType<Plan['dayStartTimes']>;
    routeResults: JSONColumnType<Plan['routeResults']>;
    stopsOverview: JSONColumnType<StopsOverview>;
    version: number;
    createdAt: Date;
    updatedAt: Date;
  };
  stops: Omit<Stop, 'place' | 'visited'> & {
    planId: string;
    indexInDay: number;
    noteAuthorId: string | null;
    removedAt: Date | null;
  };
  visitedStops: {
    stopId: string;
    userId: string;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    response: string | null;
    createdAt: Date;
  };
  pushTokens: {
    token: string;
    sessionId: string;
  };
}
