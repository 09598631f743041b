import type { Job } from '../../../core/jobs';

export const socialAuthJobs: Job[] = [];
