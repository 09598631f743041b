import { i18n } from '../../i18n/index';
import { translateReason } from './reasonPresets';

it.each([
  [
    'The community rules don’t allow hate speech.',
    'Topluluk kuralları nefret söylemine izin vermez.',
  ],
  ['Third warning.', 'Third warning.'],
])('shows the reason %j to a Turkish reader as %j', (reason, expectedText) => {
  expect(translateReason(i18n.getFixedT('tr'), reason)).toBe(expectedText);
});
