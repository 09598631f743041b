import type {
  Club,
  ClubDetail,
  ClubMember,
  MemberChange,
  MemberQuery,
  Province,
} from '@derkenar/contract';
import type { QueryKey } from '@tanstack/react-query';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { eventKeys } from './eventCache';
import { mapItems, type PagedData } from './pagedData';
import { postKeys } from './postCache';
import { userKeys } from './userCache';

export type ClubFilters = Partial<Pick<Club, 'joinMode'>> & {
  city?: Province;
  district: string;
  isOnlineOnly: boolean;
};
export type MemberListState = MemberQuery['state'];

export const clubKeys = {
  joined: ['clubs', 'joined'] as const,
  details: ['clubs', 'detail'] as const,
  detail: (clubId: string) => ['clubs', 'detail', clubId] as const,
  invited: (token: string) => ['clubs', 'invited', token] as const,
  /** Every paged query of `Club`. */
  lists: ['clubs', 'list'] as const,
  list: (query: object) => ['clubs', 'list', query] as const,
  /** The lists that only a club's members or admins can read. */
  restricted: (clubId: string) => ['clubs', 'restricted', clubId] as const,
  members: (clubId: string) => ['clubs', 'restricted', clubId, 'members'] as const,
  invites: (clubId: string) => ['clubs', 'restricted', clubId, 'invites'] as const,
};

export function isClubMember({ membership }: Pick<Club, 'membership'>): boolean {
  return membership?.state === 'active';
}

export function isClubAdmin(club: Club): boolean {
  return isClubMember(club) && club.membership?.role === 'admin';
}

/** Merges fields into every cached copy of a club. */
export function updateClub(
  clubId: string,
  getFields: (club: Club) => Partial<ClubDetail>,
): CacheUpdate[] {
  const mapClub = (club: Club): Club =>
    club.id === clubId ? { ...club, ...getFields(club) } : club;
  return [
    defineUpdate<Club>(clubKeys.detail(clubId), mapClub),
    defineUpdate<Club[]>(clubKeys.joined, clubs => clubs.map(mapClub)),
    defineUpdate<PagedData<Club>>(clubKeys.lists, data => mapItems(data, mapClub)),
  ];
}

/** A member whose state changes leaves their list; the list of the new state must be refetched. */
export function updateClubMember(
  clubId: string,
  userId: string,
  { state, role }: MemberChange,
): CacheUpdate {
  return defineUpdate<PagedData<ClubMember>>(clubKeys.members(clubId), data =>
    mapItems(data, member => {
      if (member.id !== userId) return member;
      return state && state !== member.state ? null : { ...member, role: role ?? member.role };
    }),
  );
}

export function listClubQueryKeys(clubId: string): QueryKey[] {
  return [clubKeys.detail(clubId), clubKeys.restricted(clubId), clubKeys.joined];
}

/** Lists the queries whose result depends on the reader's membership or role in a club. */
export function listMembershipQueryKeys(clubId: string): QueryKey[] {
  return [
    ...listClubQueryKeys(clubId),
    clubKeys.lists,
    userKeys.suggestions,
    eventKeys.lists,
    postKeys.byClub(clubId),
    postKeys.details,
    postKeys.feed('following'),
  ];
}
