import type { Job } from '../../core/jobs';

export const mediaJobs: Job[] = [];
