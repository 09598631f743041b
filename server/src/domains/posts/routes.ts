import { commentRoutes, postRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import {
  createComment,
  deleteComment,
  editComment,
  getComment,
  listComments,
  retractComment,
} from './comments/service';
import { likePost, listPostLikes, unlikePost } from './likes/service';
import {
  getExplorePage,
  getFeedPage,
  listBookQuotations,
  listBookReviews,
  listClubPosts,
  listUserPosts,
} from './lists/service';
import { listSavedPosts, savePost, unsavePost } from './saved/service';
import {
  createPost,
  deletePost,
  editPost,
  getPost,
  retractPost,
  setCommentPolicy,
} from './service';

export function registerPostRoutes(router: Router, context: ServerContext): void {
  router.handle(postRoutes.createPost, ({ viewer, body }) => createPost(context, viewer, body));
  router.handle(postRoutes.getPost, ({ viewer, params }) => getPost(context, viewer, params.id));
  router.handle(postRoutes.editPost, ({ viewer, params, body }) =>
    editPost(context, viewer, params.id, body),
  );
  router.handle(postRoutes.retractPost, ({ viewer, body }) =>
    retractPost(context, viewer, body.idempotencyKey),
  );
  router.handle(postRoutes.setCommentPolicy, ({ viewer, params, body }) =>
    setCommentPolicy(context, viewer, params.id, body.commentPolicy),
  );
  router.handle(postRoutes.deletePost, ({ viewer, params }) =>
    deletePost(context, viewer, params.id),
  );

  router.handle(postRoutes.getFeed, ({ viewer, query }) =>
    getFeedPage(context, viewer, query.cursor),
  );
  router.handle(postRoutes.getExploreFeed, ({ viewer, query }) =>
    getExplorePage(context, viewer, query.cursor),
  );
  router.handle(postRoutes.listUserPosts, ({ viewer, params, query }) =>
    listUserPosts(context, viewer, params.id, query),
  );
  router.handle(postRoutes.listClubPosts, ({ viewer, params, query }) =>
    listClubPosts(context, viewer, params.id, query.cursor),
  );
  router.handle(postRoutes.listBookReviews, ({ viewer, params, query }) =>
    listBookReviews(context, viewer, params.id, query.cursor),
  );

  router.handle(postRoutes.listBookQuotations, ({ viewer, params, query }) =>
    listBookQuotations(context, viewer, params.id, query.cursor),
  );

  router.handle(postRoutes.listSavedPosts, ({ viewer, query }) =>
    listSavedPosts(context, viewer, query.cursor),
  );
  router.handle(postRoutes.savePost, ({ viewer, params }) => savePost(context, viewer, params.id));
  router.handle(postRoutes.unsavePost, ({ viewer, params }) =>
    unsavePost(context, viewer, params.id),
  );

  router.handle(postRoutes.likePost, ({ viewer, params }) => likePost(context, viewer, params.id));
  router.handle(postRoutes.unlikePost, ({ viewer, params }) =>
    unlikePost(context, viewer, params.id),
  );
  router.handle(postRoutes.listPostLikes, ({ viewer, params, query }) =>
    listPostLikes(context, viewer, params.id, query.cursor),
  );

  router.handle(commentRoutes.createComment, ({ viewer, params, body }) =>
    createComment(context, viewer, params.id, body),
  );
  router.handle(commentRoutes.listComments, ({ viewer, params, query }) =>
    listComments(context, viewer, params.id, query.cursor),
  );
  router.handle(commentRoutes.getComment, ({ viewer, params }) =>
    getComment(context, viewer, params.id),
  );
  router.handle(commentRoutes.editComment, ({ viewer, params, body }) =>
    editComment(context, viewer, params.id, body),
  );
  router.handle(commentRoutes.retractComment, ({ viewer, params, body }) =>
    retractComment(context, viewer, params.id, body.idempotencyKey),
  );
  router.handle(commentRoutes.deleteComment, ({ viewer, params }) =>
    deleteComment(context, viewer, params.id),
  );
}
