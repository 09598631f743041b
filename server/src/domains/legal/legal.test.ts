import { LEGAL_DOCUMENT_NAMES, LEGAL_TEXTS, legalRoutes, LOCALES } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../testing/testServer';
import { readConfig } from '../../core/config';

const server = await createTestServer({
  environment: { OPERATOR_NAME: 'Okur & <Yazar>', OPERATOR_ADDRESS: 'Moda Cd. 1, İstanbul' },
});

test.each(LEGAL_DOCUMENT_NAMES)(
  'serves /legal/%s with the same structure in each language',
  async name => {
    const structures = [];
    for (const locale of LOCALES) {
      const { body } = await server.app.inject(`/legal/${name}?lang=${locale}`);
      expect(body).toContain(`<h1>${LEGAL_TEXTS[locale].titles[name]}</h1>`);
      structures.push(body.match(/<(h2|p)>/g));
    }
    expect(structures[1]).toEqual(structures[0]);
  },
);

test('fills in the operator, with the address of MAIL_FROM by default', async () => {
  const { summary, sections } = await server.signedOut.call(legalRoutes.getLegalDocument, {
    params: { name: 'contact' },
  });
  expect(summary).toContain('Okur & <Yazar>');
  expect(sections.map(section => section.paragraphs.at(-1))).toEqual([
    'derkenar@example.com',
    'derkenar@example.com',
    'Moda Cd. 1, İstanbul',
  ]);
  expect((await server.app.inject('/legal/contact')).body).toContain('Okur &amp; &lt;Yazar&gt;');
});

test('refuses an invalid OPERATOR_EMAIL', () => {
  expect(() => readConfig({ ...server.environment, OPERATOR_EMAIL: 'destek' })).toThrow(
    'OPERATOR_EMAIL must be an email address',
  );
});
