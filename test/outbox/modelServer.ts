import {
  createErrorReply,
  type FakeReply,
  type RecordedRequest,
} from '@derkenar/dev-server/fakeApi/startFakeApi';

interface WriteBody {
  idempotencyKey: string;
  text: string;
  mediaIds?: string[];
  bookId?: string;
  rating?: number;
  shelf: string;
}

/** Records the effect of the outbox's requests, with the API's idempotency and attach-once rules. */
export function createModelServer() {
  const items: (WriteBody & { id: string; path: string; status: string; photos: string[] })[] = [];
  const uploads = new Map<string, string>();
  /** The values written to each post's like or book's shelf entry, in order. */
  const writes: Record<string, string[]> = {};
  let lastId = 100;

  function recordWrite(target: string, value: string) {
    (writes[target] ??= []).push(value);
  }

  function createItem(path: string, body: WriteBody): FakeReply {
    const storedItem = items.find(item => item.idempotencyKey === body.idempotencyKey);
    if (storedItem) return { status: 200, body: storedItem };
    const { mediaIds = [] } = body;
    const photos = mediaIds.flatMap(id => uploads.get(id) ?? []);
    if (photos.length < mediaIds.length) return createErrorReply('photo_unavailable');
    mediaIds.forEach(id => uploads.delete(id));
    if (body.rating) recordWrite(`book:${body.bookId}`, String(body.rating));
    items.push({ ...body, id: String((lastId += 1)), path, status: 'visible', photos });
    return { status: 200, body: items.at(-1) };
  }

  function applyRequest(request: RecordedRequest): FakeReply {
    const [method, path = ''] = request.line.split(' ');
    const [, resource, id, action] = path.split('/');
    const body = request.body as WriteBody;
    if (resource === 'media') {
      uploads.set(String((lastId += 1)), /photo-\w+/.exec(String(request.body))?.[0] ?? '');
      return { status: 200, body: { id: String(lastId) } };
    }
    if (path.endsWith('/retract')) {
      const item = items.find(candidate => candidate.idempotencyKey === body.idempotencyKey);
      if (item) item.status = 'deleted';
      return { status: 204 };
    }
    if (method === 'POST') return createItem(path, body);
    if (action === 'like') {
      recordWrite(`post:${id}`, String(method === 'PUT'));
      return { status: 204 };
    }
    if (resource === 'shelf' || resource === 'books') {
      recordWrite(`book:${id}`, method === 'PUT' ? String(body.shelf ?? body.rating) : 'removed');
      return method === 'PUT' ? { status: 200, body: {} } : { status: 204 };
    }
    const item = items.find(candidate => candidate.id === id && candidate.status === 'visible');
    if (!item) return createErrorReply('not_found');
    return { status: 200, body: Object.assign(item, body) };
  }

  return {
    uploads,
    writes,
    applyRequest,
    /** Applies the request and loses its reply. */
    applyAndDrop: (request: RecordedRequest): FakeReply => {
      applyRequest(request);
      return 'drop';
    },
    listVisibleItems: () => items.filter(item => item.status === 'visible'),
  };
}
