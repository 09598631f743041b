import { bookRoutes, shelfRoutes, type Book } from '@derkenar/contract';
import { describe, expect, it } from 'vitest';
import { createBooks } from '../../../../testing/books';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();
const reader = await server.createReader();
const [unlistedId, mergedId, animalFarmId] = await createBooks(server, [
  { title: 'Saklı Defter', authors: ['Nur Işık'], isbn13: '9786050906486' },
  { title: 'Mükerrer Kayıt', authors: ['George Orwell'] },
  {
    title: 'Hayvan Çiftliği',
    authors: ['George Orwell'],
    translators: ['Celal Üster'],
    isbn13: '9789750719387',
    blurb: 'Bir masal.',
  },
  { title: 'Hayvan Çiftliği (Ciltli)', authors: ['George Orwell'], translators: ['Aslı Biçen'] },
  { title: 'Germinal', isbn13: '9782253002697' },
  { title: 'Essays', isbn13: '9780804429573' },
  { title: 'Nouvelles', isbn13: '9791038704022' },
  { title: 'Barkod 8690000000005 975071938X 9789750719388' },
  { title: 'Kürk Mantolu Madonna', authors: ['Sabahattin Ali'] },
  { title: 'İnce Memed 1', authors: ['Yaşar Kemal'] },
  { title: 'İnce Memed 2', authors: ['Yaşar Kemal'], year: 2024 },
  { title: 'Tutunamayanlar', authors: ['Oğuz Atay'] },
  { title: 'Suç ve Ceza', authors: ['Fyodor Dostoyevski'] },
  { title: 'Işık', authors: ['Can Er'] },
  { title: 'O', authors: ['Stephen King'] },
  { title: 'Oyun', authors: ['Stephen King'], year: 2024 },
  { title: 'Biz', authors: ['Yevgeni Zamyatin'] },
  { title: '1984', authors: ['George Orwell'] },
  ...Array.from({ length: 130 }, (_value, index) => ({
    title: `O Yıl Biz 1984 Ansiklopedisi ${index}`,
    authors: ['Kolektif'],
    year: 2020 + (index % 5),
  })),
]);

async function searchBooks(q: string) {
  return (await reader.call(bookRoutes.searchBooks, { query: { q } })).items;
}

describe('ISBN search', () => {
  it.each([
    ['975-07-1938-7', '9789750719387'],
    ['978 975 07 1938 7', '9789750719387'],
    ['ISBN 9789750719387', '9789750719387'],
    ['2253002690', '9782253002697'],
    ['0-8044-2957-x', '9780804429573'],
    ['9791038704022', '9791038704022'],
  ])('returns exactly one edition for %s', async (query, isbn13) => {
    expect(await searchBooks(query)).toMatchObject([{ isbn13 }]);
  });

  it.each(['975071938X', '9789750719388', '8690000000005'])(
    'returns an empty list for the malformed ISBN %s',
    async query => {
      expect(await searchBooks(query)).toEqual([]);
    },
  );
});

describe('text search', () => {
  it.each([
    ['kurk mantolu', 'Kürk Mantolu Madonna'],
    ['KÜRK MANTOLU', 'Kürk Mantolu Madonna'],
    ['sabahattin al', 'Kürk Mantolu Madonna'],
    ['ince memed', 'İnce Memed 1'],
    ['ince memed 2', 'İnce Memed 2'],
    ['stephen king oy', 'Oyun'],
    ['isik', 'Işık'],
    ['IŞIK', 'Işık'],
    ['ışık', 'Işık'],
    ['O', 'O'],
    ['Biz', 'Biz'],
    ['1984', '1984'],
    ['o stephen king', 'O'],
    ['orwell 1984', '1984'],
    ['dostoyevsky', 'Suç ve Ceza'],
    ['dostoevski ceza', 'Suç ve Ceza'],
    ['tutunamyanlar', 'Tutunamayanlar'],
    ['tutunamya', 'Tutunamayanlar'],
    ['suc ev ceza', 'Suç ve Ceza'],
    ['kurkmantolu madonna', 'Kürk Mantolu Madonna'],
    ['sabahatin madona', 'Kürk Mantolu Madonna'],
  ])('ranks first for "%s" the title %s', async (query, expectedTitle) => {
    expect((await searchBooks(query))[0]?.title).toBe(expectedTitle);
  });

  it('returns one edition of a work, with the edition count', async () => {
    expect(await searchBooks('hayvan ciftligi')).toMatchObject([
      { id: animalFarmId, editionCount: 2 },
    ]);
  });

  it.each(['asli bic', 'hayvan bicen', 'asli bicem'])(
    'returns the edition by the translator for "%s"',
    async query => {
      expect(await searchBooks(query)).toMatchObject([{ translators: ['Aslı Biçen'] }]);
    },
  );

  it.each(['', '  ', '%', "'", '\\', '😀', 'zzz & !( | :*', '吾輩は猫である', 'qx '.repeat(66)])(
    'returns an empty list for %j',
    async query => {
      expect(await searchBooks(query)).toEqual([]);
    },
  );

  it.each([{ q: 'a'.repeat(201) }, { q: 'a\0' }, { q: 'biz', cursor: 'invalid' }])(
    'returns 422 for an invalid query (%#)',
    async query => {
      expect(await reader.getOutcome(bookRoutes.searchBooks, { query })).toMatchObject({
        status: 422,
      });
    },
  );

  it('pages through every match once, across tiers and ranking windows', async () => {
    await server.runSql('UPDATE work_search SET tier = work_id % 4');
    const books: Book[] = [];
    let cursor: string | undefined;
    do {
      const page = await reader.call(bookRoutes.searchBooks, { query: { q: 'biz', cursor } });
      books.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(books[0]?.title).toBe('Biz');
    expect(books).toHaveLength(131);
    expect(new Set(books.map(book => book.workId)).size).toBe(131);
  });

  it('omits unlisted and merged books, but finds an unlisted book within a shelf', async () => {
    await server.runSql('UPDATE books SET is_listed = false WHERE id = $1', [unlistedId]);
    await server.runSql('UPDATE books SET merged_into_id = $2 WHERE id = $1', [
      mergedId,
      animalFarmId,
    ]);
    for (const query of ['sakli defter', '9786050906486', 'mukerrer'])
      expect(await searchBooks(query)).toEqual([]);

    await reader.call(shelfRoutes.saveShelfItem, {
      params: { bookId: unlistedId },
      body: { shelf: 'want' },
    });
    const searchShelf = async (q: string) =>
      (await reader.call(shelfRoutes.listShelf, { query: { q } })).items;
    expect(await searchShelf('sak isi')).toMatchObject([{ book: { id: unlistedId } }]);
    expect(await searchShelf('sak orwell')).toEqual([]);
  });
});
