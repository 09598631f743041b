import { z } from 'zod';

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthorized: 401,
  forbidden: 403,
  meeting_not_open: 403,
  meeting_full: 403,
  removed_from_meeting: 403,
  profile_required: 403,
  account_suspended: 403,
  account_deleted: 403,
  removed_from_club: 403,
  club_archived: 403,
  request_limit_reached: 403,
  request_photo_refused: 403,
  comments_limited: 403,
  not_found: 404,
  payload_too_large: 413,
  photo_too_large: 413,
  shelf_file_too_large: 413,
  invalid_input: 422,
  invalid_code: 422,
  invalid_photo: 422,
  photo_too_many_pixels: 422,
  photo_unavailable: 422,
  handle_taken: 422,
  social_sign_in_failed: 422,
  email_not_verified: 422,
  last_admin: 422,
  no_changes: 422,
  already_shelved: 422,
  import_not_ready: 422,
  shelf_file_too_many_rows: 422,
  shelf_file_encoding: 422,
  shelf_file_no_header: 422,
  shelf_file_malformed: 422,
  invalid_invite: 422,
  membership_changed: 422,
  event_closed: 422,
  prohibited_term: 422,
  already_decided: 422,
  appeal_unavailable: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each invalid field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
