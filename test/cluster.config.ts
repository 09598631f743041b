import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  grep: /acceptance|check 8|opens exactly the book|averages ratings|an approved requester|a removed member loses|hides the profile and posts/,
  // A network namespace holds one Janus.
  workers: 1,
  use: { hasCluster: true },
});
