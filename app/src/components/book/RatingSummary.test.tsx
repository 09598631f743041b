import { screen } from '@testing-library/react-native';
import { createBook } from '../../../testing/contentFixtures';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { RatingSummary } from './RatingSummary';

test('counts a half star in the bar of the star above it', async () => {
  const ratingHistogram = [1, 0, 0, 0, 0, 0, 0, 0, 2, 1];
  await renderWithProviders(
    <RatingSummary book={createBook({ ratingHistogram, ratingCount: 4 })} />,
  );
  expect(screen.getByLabelText('4,5–5 puan verenler')).toHaveAccessibilityValue({ now: 75 });
  expect(screen.getByLabelText('0,5–1 puan verenler')).toHaveAccessibilityValue({ now: 25 });
});

test('omits the all-editions average when it equals that of the edition', async () => {
  await renderWithProviders(<RatingSummary book={createBook()} />);
  expect(screen.getByLabelText('Ortalama 4,5, 2 puan')).toBeOnTheScreen();
  expect(screen.queryByText(/Tüm baskılarda/)).toBeNull();
});

test('shows the all-editions average for an edition without ratings', async () => {
  await renderWithProviders(
    <RatingSummary book={createBook({ ratingAverage: null, ratingCount: 0 })} />,
  );
  expect(screen.getByText('Tüm baskılarda 4,5 · 2 puan')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
