import { describe, expect, it } from 'vitest';
import { findMatchingWork, getWorkIdentity } from './identity';

/** `edition` is `title|author|subtitle`. */
function parseIdentity(edition: string) {
  const [title = '', author = 'Yaşar Kemal', subtitle = null] = edition.split('|');
  return getWorkIdentity({ title, subtitle, authors: author ? [author] : [] });
}

function isSameWork(firstEdition: string, secondEdition: string) {
  const first = parseIdentity(firstEdition);
  const second = parseIdentity(secondEdition);
  return (
    first.titleAndSurname !== null &&
    first.titleAndSurname === second.titleAndSurname &&
    findMatchingWork(first, [second]) === second
  );
}

describe('work identity', () => {
  it.each([
    ['Biz|Yevgeny Zamyatin', 'Biz|Yevgeni Zamyatin'],
    ['Kumarbaz|Fyodor Dostoevsky', 'KUMARBAZ|Fyodor Mihailoviç Dostoyevski'],
    ['Budala|Fyodor Mihayloviç Dostoyevski', 'Budala|Fyodor Mihailoviç Dostoyevski'],
    ['Oblomov|İvan Gonçarov', 'Oblomov|Ivan Goncharov'],
    ['Anna Karenina (2 Cilt Takım)|Leo Tolstoy', 'Anna Karenina|Lev N. Tolstoy'],
    ['Zaman Makinesi|H. G. Wells|Bir Buluş', 'Zaman Makinesi|Herbert George Wells'],
    ['Aşk-ı Memnu|Halid Ziya Uşaklıgil', 'Aşkı Memnu (2 Cilt) (Cep Boy)|Halit Ziya Uşaklıgil'],
    ['Teneke (Ciltli, İplik Dikişli)', 'Teneke / 14 Punto Serisi'],
    ['Teneke / Bütün Eserleri 1', 'Teneke'],
    ['Hayvan Çiftliği: Bir Peri Masalı', 'Hayvan Çiftliği'],
  ])('joins %s with %s', (first, second) => {
    expect(isSameWork(first, second)).toBe(true);
  });

  it.each([
    ['İnce Memed 1', 'İnce Memed 2'],
    ['İnce Memed (2. Cilt)', 'İnce Memed'],
    ['İnce Memed (Kitap 2)', 'İnce Memed'],
    ['İnce Memed|Yaşar Kemal|İkinci Kitap', 'İnce Memed'],
    ['Bütün Şiirleri|Orhan Veli Kanık', 'Bütün Şiirleri|Sabahattin Ali'],
    ['Bütün Şiirleri|Yahya Kemal', 'Bütün Şiirleri|Namık Kemal'],
    ['Şiirler|Mehmet Akif Ersoy', 'Şiirler|Mehmet Ali Ersoy'],
    ['Şiirler / Bütün Eserleri 1', 'Şiirler / Bütün Eserleri 2'],
    ['Labirent|James Dashner|Ölümcül Kaçış', 'Labirent|James Dashner|Alev Deneyleri'],
    ['Masallar|Kolektif', 'Masallar|Kolektif'],
    ['Masallar|', 'Masallar|'],
    ['Palto', 'Palto - Burun - Fayton'],
    ['Dune', 'Dune / Dune Serisi 2'],
    ['Artemis Fowl', 'Artemis Fowl / Zaman Paradoksu'],
    ['Dava', 'Dava (Çizgi Roman)'],
    ['C++ Programlama', 'C# Programlama'],
  ])('separates %s from %s', (first, second) => {
    expect(isSameWork(first, second)).toBe(false);
  });
});
