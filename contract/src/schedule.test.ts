import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleInputSchema } from './api/clubReading';
import { proposeSchedule } from './schedule';

test('proposes a valid schedule that covers every page and ends on the finish date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.nat(500), (pageCount, dayCount) => {
      const finishDate = new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10);
      const { sections } = scheduleInputSchema.parse({
        sections: proposeSchedule({ pageCount, startDate: '2027-01-01', finishDate }),
      });
      expect(
        sections.reduce((sum, section) => sum + section.lastPage - section.firstPage + 1, 0),
      ).toBe(pageCount);
      expect(sections.at(-1)).toMatchObject({ lastPage: pageCount, dueOn: finishDate });
    }),
    { seed: 1 },
  );
});
