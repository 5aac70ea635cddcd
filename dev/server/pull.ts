import * as z from 'zod';

import { ApiError, parseBody } from './ApiError';
import { authenticateMember, type ApiRequest, type ApiResponse, type ServerState } from './state';
import type { Member, Records, SyncPage } from '../../src/generated/zod.gen';

const MAX_PAGE_LIMIT = 5000;
const CURSOR_PATTERN = /^(?<scope>[0-9a-f-]+\.(manager|crew))\.(?<revision>\d+)$/;

const zSyncQuery = z.object({
  since: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_LIMIT).default(MAX_PAGE_LIMIT),
});

export function filterVisibleRecords(records: Records, viewer: Member): Records {
  const isManager = viewer.role === 'manager';
  return {
    ...records,
    members: records.members.map((member) =>
      member.id === viewer.id ? member : { ...member, pushToken: undefined },
    ),
    invitations: isManager ? records.invitations : [],
    shifts: records.shifts.filter((shift) => isManager || shift.memberId === viewer.id),
    alerts: records.alerts.filter((alert) => alert.memberId === viewer.id),
  };
}

function parseCursor(cursor: string) {
  const groups = CURSOR_PATTERN.exec(cursor)?.groups;
  if (!groups) throw new ApiError('invalid_cursor');
  return { scope: groups.scope, revision: Number(groups.revision) };
}

export function getSyncPage(state: ServerState, request: ApiRequest): ApiResponse {
  const { farm, member } = authenticateMember(state, request.accessToken);
  const { since, limit } = parseBody(zSyncQuery, Object.fromEntries(request.query));

  // A cursor applies only to the organisation and the visibility that it was issued for.
  const scope = `${member.orgId}.${member.role === 'manager' ? 'manager' : 'crew'}`;
  const cursor = since ? parseCursor(since) : { scope, revision: 0 };
  const isCacheReset = cursor.scope !== scope;
  const sinceRevision = isCacheReset ? 0 : cursor.revision;
  const maxRevision = Math.min(sinceRevision + limit, farm.revision);
  const page: SyncPage = {
    cursor: `${scope}.${maxRevision}`,
    hasMore: maxRevision < farm.revision,
    isCacheReset,
    serverTime: new Date().toISOString(),
    records: filterVisibleRecords(farm.readChanges(sinceRevision, maxRevision), member),
  };
  return { status: 200, body: page };
}
