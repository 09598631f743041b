import type { Job } from '../../core/jobs';

export const notificationJobs: Job[] = [];
