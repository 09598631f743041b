import { pathToFileURL } from 'node:url';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../../testing/books';
import { readCatalogFile } from '../../../../testing/catalogFiles';

const RELEASE_3 = `<ONIXMessage release="3.0" xmlns="http://ns.editeur.org/onix/3.0/reference"><Product>
  <RecordReference>can.1</RecordReference><NotificationType>03</NotificationType>
  <ProductIdentifier><ProductIDType>15</ProductIDType><IDValue>9789750719387</IDValue></ProductIdentifier>
  <DescriptiveDetail><ProductForm>BC</ProductForm>
    <Collection><TitleDetail><TitleType>01</TitleType><TitleElement><TitleText>Klasikler</TitleText></TitleElement></TitleDetail></Collection>
    <TitleDetail><TitleType>01</TitleType><TitleElement><TitleElementLevel>01</TitleElementLevel><TitleText>Hayvan Çiftliği</TitleText></TitleElement></TitleDetail>
    <Contributor><ContributorRole>B06</ContributorRole><PersonName>Celâl Üster</PersonName></Contributor>
    <Contributor><ContributorRole>A01</ContributorRole><NamesBeforeKey>George</NamesBeforeKey><KeyNames>Orwell</KeyNames></Contributor>
    <Contributor><ContributorRole>B01</ContributorRole><PersonName>Ali Ak</PersonName></Contributor>
    <Extent><ExtentType>00</ExtentType><ExtentValue>152</ExtentValue><ExtentUnit>03</ExtentUnit></Extent>
  </DescriptiveDetail>
  <CollateralDetail><TextContent><TextType>03</TextType><Text textformat="05"><p>Bir <em>masal</em></p><p>A &amp; B</p></Text></TextContent></CollateralDetail>
  <PublishingDetail><Publisher><PublishingRole>01</PublishingRole><PublisherName>Can</PublisherName></Publisher>
    <PublishingDate><PublishingDateRole>01</PublishingDateRole><Date>201903</Date></PublishingDate></PublishingDetail>
  <RelatedMaterial><RelatedProduct><ProductIdentifier><ProductIDType>15</ProductIDType><IDValue>9780007232833</IDValue></ProductIdentifier></RelatedProduct></RelatedMaterial>
</Product></ONIXMessage>`;
// In ISO-8859-9, the byte F0 is "ğ".
const RELEASE_2_SHORT = `<?xml version="1.0" encoding="ISO-8859-9"?>
<!DOCTYPE ONIXmessage SYSTEM "missing.dtd"><ONIXmessage><product>
  <b004>9750719387</b004><b012>BB</b012><title><b202>01</b202><b203>Hayvan Çiftli\xF0i</b203></title>
  <contributor><b035>A01</b035><b037>Orwell, George</b037></contributor>
  <contributor><b035>B06</b035><b036>Cel&acirc;l &Uuml;ster</b036></contributor><b061>152</b061>
  <othertext><d102>08</d102><d104>Övgü</d104></othertext>
  <othertext><d102>01</d102><d104><![CDATA[Bir <i>masal</i><br><br>A &amp; B]]></d104></othertext>
  <publisher><b081>Can</b081></publisher><b003>20190301</b003>
</product></ONIXmessage>`;

function readXml(content: string | Buffer) {
  return readCatalogFile(content, {}, 'feed.xml');
}

describe('onixReader', () => {
  it.each([
    ['3.0 with reference tags', RELEASE_3],
    ['3.0 in UTF-16', Buffer.from(`\uFEFF${RELEASE_3}`, 'utf16le')],
    ['2.1 with short tags in ISO-8859-9', Buffer.from(RELEASE_2_SHORT, 'latin1')],
  ])('reads release %s', async (_name, content) => {
    expect(await readXml(content)).toEqual({
      books: [
        {
          isbn13: '9789750719387',
          title: 'Hayvan Çiftliği',
          subtitle: null,
          authors: ['George Orwell'],
          translators: ['Celâl Üster'],
          publisher: 'Can',
          year: 2019,
          pageCount: 152,
          blurb: 'Bir masal\n\nA & B',
        },
      ],
      rejections: [],
    });
  });

  it.each([
    ['not a book: ProductForm is "AC"', '>BC<', '>AC<'],
    ['deleted', '>03</Notif', '>05</Notif'],
    ['check digit', '9789750719387', '9789750719380'],
    ['1 MB', 'masal', 'x'.repeat(1_100_000)],
    ['levels', 'masal', '<b>'.repeat(200) + '</b>'.repeat(200)],
  ])('rejects a product with the reason %j', async (reason, text, replacement) => {
    expect(await readXml(RELEASE_3.replace(text, replacement))).toEqual({
      books: [],
      rejections: [
        { location: expect.stringContaining('record 1'), reason: expect.stringContaining(reason) },
      ],
    });
  });

  it('reads neither an external DTD nor an external entity', async () => {
    const dtdUrl = pathToFileURL(await writeTemporaryFile('<!ENTITY external "text">', 'a.dtd'));
    const textUrl = pathToFileURL(await writeTemporaryFile('text', 'a.txt'));
    for (const declaration of [`SYSTEM "${dtdUrl}"`, `[<!ENTITY external SYSTEM "${textUrl}">]`]) {
      const content = `<!DOCTYPE ONIXMessage ${declaration}>${RELEASE_3.replace('masal', '&external;')}`;
      await expect(readXml(content)).rejects.toThrow('undefined entity');
    }
  });

  it.each([
    ['is truncated', RELEASE_3.slice(0, -5)],
    ['--encoding', Buffer.from(RELEASE_3, 'latin1')],
    ['received "html"', '<html></html>'],
  ])('stops with the cause %j', async (cause, content) => {
    await expect(readXml(content)).rejects.toThrow(cause);
  });
});
