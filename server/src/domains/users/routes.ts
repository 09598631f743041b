import { relationshipRoutes, userRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { searchUsers } from './discovery/service';
import {
  getCurrentUser,
  getUser,
  getUserByHandle,
  saveProfile,
  updateSettings,
} from './profiles/service';
import { approveFollower, followUser, listFollows, removeFollow } from './relationships/follows';
import { listRestrictedUsers, muteUser, removeRestriction } from './relationships/restrictions';

export function registerUserRoutes(router: Router, context: ServerContext): void {
  router.handle(userRoutes.getCurrentUser, ({ viewer }) =>
    getCurrentUser(context.database, viewer.id),
  );
  router.handle(userRoutes.saveProfile, ({ session, body }) => saveProfile(context, session, body));
  router.handle(userRoutes.updateSettings, ({ viewer, body }) =>
    updateSettings(context, viewer, body),
  );
  router.handle(userRoutes.getUser, ({ viewer, params }) => getUser(context, viewer, params.id));
  router.handle(userRoutes.getUserByHandle, ({ viewer, params }) =>
    getUserByHandle(context, viewer, params.handle),
  );
  router.handle(userRoutes.searchUsers, ({ viewer, query }) => searchUsers(context, viewer, query));

  router.handle(relationshipRoutes.followUser, async ({ viewer, params }) => ({
    followState: await followUser(context, viewer, params.id),
  }));
  router.handle(relationshipRoutes.unfollowUser, ({ viewer, params }) =>
    removeFollow(context, { followerId: viewer.id, followeeId: params.id }),
  );
  router.handle(relationshipRoutes.approveFollower, ({ viewer, params }) =>
    approveFollower(context, viewer, params.id),
  );
  router.handle(relationshipRoutes.removeFollower, ({ viewer, params }) =>
    removeFollow(context, { followerId: params.id, followeeId: viewer.id }),
  );
  router.handle(relationshipRoutes.listFollowers, ({ viewer, params, query }) =>
    listFollows(context, viewer, 'followers', params.id, query.cursor),
  );
  router.handle(relationshipRoutes.listFollowing, ({ viewer, params, query }) =>
    listFollows(context, viewer, 'following', params.id, query.cursor),
  );
  router.handle(relationshipRoutes.listFollowRequests, ({ viewer, query }) =>
    listFollows(context, viewer, 'requests', viewer.id, query.cursor),
  );

  router.handle(relationshipRoutes.unblockUser, ({ viewer, params }) =>
    removeRestriction(context, viewer, 'block', params.id),
  );
  router.handle(relationshipRoutes.listBlockedUsers, ({ viewer, query }) =>
    listRestrictedUsers(context, viewer, 'block', query.cursor),
  );
  router.handle(relationshipRoutes.muteUser, ({ viewer, params }) =>
    muteUser(context, viewer, params.id),
  );
  router.handle(relationshipRoutes.unmuteUser, ({ viewer, params }) =>
    removeRestriction(context, viewer, 'mute', params.id),
  );
  router.handle(relationshipRoutes.listMutedUsers, ({ viewer, query }) =>
    listRestrictedUsers(context, viewer, 'mute', query.cursor),
  );
}
