import type { Job } from '../../core/jobs';

export const bookJobs: Job[] = [];
