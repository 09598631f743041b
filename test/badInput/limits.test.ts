import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, test } from 'vitest';
import { createLimitCases, setHitCount } from './limitCases';

const server = await createTestServer();
const reader = await server.createReader();
const { textLimits, rateLimits } = await createLimitCases(server, reader);

test.each(textLimits)(
  'limits %s to %i characters',
  async (field, maxLength, route, { params, body }) => {
    const sendText = (length: number) =>
      reader.getOutcome(route, { params, body: { ...body, [field]: 'ğ'.repeat(length) } });
    expect(await sendText(maxLength + 1)).toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
    expect((await sendText(maxLength)).status).toBeLessThan(300);
  },
);

test.each(rateLimits)(
  'limits %s to %i in %i seconds',
  async (name, maxCount, windowSeconds, route, createInput) => {
    const writer = await server.createReader();
    await writer.call(route, await createInput());
    await setHitCount(server, name, writer, maxCount - 1);
    await writer.call(route, await createInput());

    const { statusCode, headers } = await writer.send(route, await createInput());
    expect(statusCode).toBe(429);
    expect(headers['retry-after'] / windowSeconds).toBeCloseTo(1, 1);
  },
);
