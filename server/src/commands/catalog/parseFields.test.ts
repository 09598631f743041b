import { describe, expect, it } from 'vitest';
import { parseFields } from './parseFields';

describe('parseFields', () => {
  it.each([
    ['García Márquez, Gabriel José, 1927-2014.', ['Gabriel José García Márquez'], []],
    ['King, Martin Luther, Jr., 1929-1968', ['Martin Luther King, Jr.'], []],
    ['Ali Ak, Can Er', ['Ali Ak', 'Can Er'], []],
    ['Ayşe Çevik; Cevat Çapan', ['Ayşe Çevik', 'Cevat Çapan'], []],
    ['Camus, Albert ; çev. Vedat Günyol.', ['Albert Camus'], ['Vedat Günyol']],
    ['Homeros (Çeviren: Azra Erhat ve A. Kadir)', ['Homeros'], ['Azra Erhat', 'A. Kadir']],
    ['George Orwell, Celâl Üster (Çevirmen)', ['George Orwell'], ['Celâl Üster']],
  ])('reads the author cell %j', (cell, authors, translators) => {
    expect(parseFields({ title: ['Kitap'], authors: [cell] })).toMatchObject({
      authors,
      translators,
    });
  });

  it.each([
    [
      '<h2>İlk</h2><p>A&nbsp;<b>&ccedil;ok</b>\n iyi<br/>kitap</p><script>x()</script>',
      'İlk\n\nA\u00A0çok iyi\nkitap',
    ],
    ['<a href="https://example.com">Bir</a>\n\nİki<img src="x.png">', 'Bir\n\nİki'],
    ['a < b & <<Kitap>>\nc', 'a < b & <<Kitap>>\nc'],
  ])('reads the blurb %j', (text, blurb) => {
    expect(parseFields({ title: ['Kitap'], blurb: [text] })).toMatchObject({ blurb });
  });
});
