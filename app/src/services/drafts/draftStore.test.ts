import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { deleteAccountStorage } from '../account/deleteAccountStorage';
import { DraftStore } from './draftStore';

const DRAFT = {
  text: 'Yarım',
  quotation: null,
  spoilerMark: { page: 99_999 },
  book: null,
  rating: null,
  club: null,
  photos: [{ uri: 'file:///cache/1.jpg', width: 4, height: 3, altText: 'Raf' }],
};

async function loadStore(fileStore, accountId = '1') {
  const store = new DraftStore({
    accountId,
    fileStore,
    storage: AsyncStorage,
    createId: randomUUID,
  });
  await store.loadDrafts();
  return store;
}

test('restores the latest text and one copy of the photo, for its account only', async () => {
  const { fileStore } = createMemoryPlatform();
  const store = await loadStore(fileStore);
  await store.writeDraft('a', DRAFT);
  await Promise.all(
    ['Yarım k', 'Yarım kaldı'].map(text => store.writeDraft('a', { ...DRAFT, text })),
  );

  expect((await loadStore(fileStore, '2')).getDrafts()).toEqual([]);
  expect(await fileStore.listFiles('drafts/1')).toHaveLength(1);
  expect((await loadStore(fileStore)).getDrafts()).toMatchObject([
    {
      draft: {
        ...DRAFT,
        text: 'Yarım kaldı',
        photos: [{ altText: 'Raf', uri: expect.stringContaining('/drafts/1/') }],
      },
    },
  ]);

  await Promise.all([store.writeDraft('a', DRAFT), store.writeDraft('a', null)]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await fileStore.listFiles('drafts/1')).toEqual([]);
});

test('keeps the stored draft when a write fails, and an unreadable row with its photo', async () => {
  const { fileStore } = createMemoryPlatform();
  const store = await loadStore(fileStore);
  await store.writeDraft('a', DRAFT);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(store.writeDraft('a', { ...DRAFT, photos: [] })).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect((await loadStore(fileStore)).getDrafts()[0].draft.photos).toHaveLength(1);

  await AsyncStorage.setItem('post-draft:1:a', '{"version":2}');
  expect((await loadStore(fileStore)).getDrafts()).toEqual([]);
  expect(await fileStore.listFiles('drafts/1')).toHaveLength(1);

  await deleteAccountStorage('1', fileStore);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await fileStore.listFiles('drafts/1')).toEqual([]);
});
