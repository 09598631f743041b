import { expect, test } from 'vitest';
import { VideoLimit } from './videoQuality';

test('keeps every video at 5% loss, drops them under congestion, and restores them gradually', () => {
  const limit = new VideoLimit();
  const totals = { receivedCount: 0, lostCount: 0 };
  const videoCounts = [5, 5, 30, 30, 30, 10, 0, 0, 0, 0, 0, 0, 0, 0].map(lossPercent => {
    totals.lostCount += lossPercent;
    totals.receivedCount += 100 - lossPercent;
    limit.addSample({ ...totals });
    return limit.videoCount;
  });
  expect(videoCounts).toEqual([6, 6, 3, 1, 0, 0, 0, 0, 0, 1, 1, 1, 1, 2]);
});
