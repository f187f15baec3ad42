import {
  ApiError,
  caseDecisionSchema,
  hostDecisionSchema,
  hostProfileSchema,
  parseRequest,
  reportRequestSchema,
  type Ad,
  type CaseDecision,
  type HostApplication,
  type HostDecision,
  type ModerationCase,
  type PublicUser,
  type ReportRequest,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

interface InMemoryModeration {
  ownApplication: HostApplication | null;
  blockedUsers: PublicUser[];
  reports: ReportRequest[];
  ads: Ad[];
  /** A decision closes the first item of its queue. */
  cases: ModerationCase[];
  applications: HostApplication[];
  decisions: (CaseDecision | HostDecision)[];
}

export function createInMemoryModeration(): InMemoryModeration {
  return {
    ownApplication: null,
    blockedUsers: [],
    reports: [],
    ads: [],
    cases: [],
    applications: [],
    decisions: [],
  };
}

function createModeratorRoutes(state: InMemoryModeration): InMemoryRoutes {
  return {
    'GET /moderation/counts': () => ({
      caseCount: state.cases.length,
      applicationCount: state.applications.length,
    }),
    'GET /moderation/cases': () => ({ items: state.cases, nextCursor: null }),
    'GET /moderation/host-applications': () => ({ items: state.applications, nextCursor: null }),
    'POST /moderation/:id/:id/decision': ({ id: queueName, body }) => {
      const isCase = queueName === 'cases';
      state.decisions.push(parseRequest(isCase ? caseDecisionSchema : hostDecisionSchema, body));
      (isCase ? state.cases : state.applications).shift();
    },
  };
}

export function createModerationRoutes(
  state: InMemoryModeration,
  { user }: InMemoryAccount,
): InMemoryRoutes {
  return {
    ...createModeratorRoutes(state),
    'POST /reports': ({ body }) => {
      state.reports.push(parseRequest(reportRequestSchema, body));
    },
    'GET /ads': () => ({ items: state.ads, nextCursor: null }),
    'PUT /hidden-ads/:id': ({ id }) => {
      state.ads = state.ads.filter((ad) => ad.id !== id);
    },
    'POST /sponsorship-events': () => undefined,
    'GET /blocks': () => ({ items: state.blockedUsers, nextCursor: null }),
    'PUT /blocks/:id': ({ id }) => {
      state.blockedUsers.push({ id, displayName: '', avatarUrl: null });
    },
    'DELETE /blocks/:id': ({ id }) => {
      state.blockedUsers = state.blockedUsers.filter((blockedUser) => blockedUser.id !== id);
    },
    'GET /me/host-application': () => {
      if (!state.ownApplication) throw new ApiError('NOT_FOUND', 'User has no host application');
      return state.ownApplication;
    },
    'PUT /me/host-application': ({ body }) => {
      state.ownApplication = {
        ...parseRequest(hostProfileSchema, body),
        applicant: user,
        status: 'pending',
        rejectionReason: null,
        submittedAt: TEST_START_TIME,
      };
      user.hostStatus = 'pending';
      return state.ownApplication;
    },
    'DELETE /me/host-application': () => {
      state.ownApplication = null;
      user.hostStatus = 'none';
    },
  };
}
