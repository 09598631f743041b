import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { BookCover } from '../book/BookCover';
import { StarRow } from '../ui/StarRow';
import { Text, type TextProps } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';
import {
  fitShareText,
  IMAGE_WIDTH_UNITS,
  LINE_HEIGHT_RATIO,
  SHARE_FORMATS,
  type ShareablePost,
  type ShareFormat,
} from './shareLayout';

interface ShareCardProps {
  post: ShareablePost;
  format: ShareFormat;
  width: number;
}

/** A quotation or a review as a picture. It ignores the theme and the system's text size. */
export function ShareCard({ post, format, width }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { book, quotation, rating, author } = post;
  const unit = width / IMAGE_WIDTH_UNITS;
  const color = getCoverColor(book.title);
  const { text, fontSize, lineCount } = fitShareText(post, format);
  const page = quotation?.page;

  function getTextProps(size: number, style?: TextStyle): TextProps {
    const metrics = { fontSize: size * unit, lineHeight: size * unit * LINE_HEIGHT_RATIO };
    return { allowFontScaling: false, numberOfLines: 1, style: [metrics, style] };
  }

  return (
    <View
      style={[
        styles.canvas,
        {
          width,
          height: SHARE_FORMATS[format].height * unit,
          padding: 18 * unit,
          paddingBottom: 0,
          backgroundColor: color,
        },
      ]}
    >
      <ThemeProvider preference="light">
        <View
          style={[
            styles.panel,
            format === 'square' && styles.fill,
            { gap: 10 * unit, padding: 20 * unit, borderRadius: 18 * unit },
          ]}
        >
          {rating === null ? (
            <Quote size={22 * unit} color={color} fill={color} />
          ) : (
            <StarRow rating={rating} size={20 * unit} width={110 * unit} />
          )}
          <Text
            variant={quotation ? 'quote' : 'body'}
            {...getTextProps(fontSize)}
            numberOfLines={lineCount}
          >
            {text}
          </Text>
          <View
            style={[styles.row, { gap: 12 * unit, marginTop: format === 'story' ? 12 * unit : 0 }]}
          >
            {/* The typographic cover needs no download, so a capture cannot miss it. */}
            <BookCover title={book.title} author={book.authors[0]} width={34 * unit} />
            <View style={styles.fill}>
              <Text variant="subheading" {...getTextProps(15)}>
                {book.title}
              </Text>
              <Text tone="secondary" {...getTextProps(11.5)}>
                {book.authors.join(', ')}
              </Text>
            </View>
            {page ? (
              <Text tone="secondary" {...getTextProps(11.5)}>
                {t('quotation.page', { page })}
              </Text>
            ) : null}
          </View>
        </View>
      </ThemeProvider>
      <ThemeProvider preference="dark">
        <View style={[styles.row, { height: 42 * unit, paddingHorizontal: 8 * unit }]}>
          <Text variant="label" tone="onHero" {...getTextProps(11.5, styles.fill)}>
            {author.handle && `@${author.handle}`}
          </Text>
          <Wordmark size={16 * unit} />
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { justifyContent: 'center', overflow: 'hidden' },
  panel: { justifyContent: 'space-between', backgroundColor: artworkColors.cream },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
