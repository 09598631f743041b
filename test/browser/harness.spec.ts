import { expect, test } from '../harness/fixtures';

test('keeps a separate session in each page, across a reload', async ({
  openApp,
  createReader,
  signInSampleReader,
}) => {
  for (const reader of [await createReader(), await signInSampleReader()]) {
    const page = await openApp(reader);
    await expect(page.getByRole('tablist').last()).toBeVisible();
    const request = page.waitForRequest(candidate => 'authorization' in candidate.headers());
    await page.reload();
    expect((await request).headers().authorization).toBe(`Bearer ${reader.token}`);
  }
});

test('serves the app for a navigation, and the API for other requests', async ({ openApp }) => {
  const page = await openApp(null, { path: '/books/1' });
  await expect(page.locator('#root')).toBeVisible();
  expect(await page.evaluate(async () => (await fetch('/books/1')).status)).toBe(401);
  const handshake = await page.evaluate(() => {
    const socket = new WebSocket(`ws://${location.host}/socket.io/?EIO=4&transport=websocket`);
    return new Promise(resolve => (socket.onmessage = event => resolve(event.data)));
  });
  expect(handshake).toContain('"sid"');
});

test('records page errors and requests to other hosts', async ({ page, pageFaults }) => {
  await page.route('https://other.example/', route =>
    route.fulfill({ contentType: 'text/html', body: '<script>throw new Error("fault")</script>' }),
  );
  await page.goto('https://other.example/');
  await expect.poll(() => pageFaults).toHaveLength(2);
  expect(pageFaults.splice(0)).toEqual([
    'Request to another host: https://other.example/',
    expect.stringContaining('Page error: Error: fault'),
  ]);
});
