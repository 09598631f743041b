import { MAX_PHOTOS_PER_POST } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useComposerForm } from '../../hooks/composer/useComposerForm';
import type { ComposerParams } from '../../hooks/composer/useInitialDraft';
import { useMentionInput } from '../../hooks/composer/useMentionInput';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import {
  EMPTY_QUOTATION,
  getDraftKind,
  replaceBook,
  type PostDraft,
} from '../../services/drafts/postDraft';
import { validatePage } from '../../services/validation/validatePage';
import { SuspensionState } from '../account/StatusNotices';
import { AttachedBook } from '../book/AttachedBook';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { AudiencePicker } from '../club/AudiencePicker';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { OfflineBanner } from '../network/OfflineBanner';
import { PhotoGrid } from '../photo/PhotoGrid';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { AuthorHeader } from '../post/AuthorHeader';
import { QuotationEditor } from '../quotation/QuotationEditor';
import { SpoilerSwitchCard } from '../spoiler/SpoilerSwitchCard';
import { GrowingTextInput } from '../text/GrowingTextInput';
import { MentionSuggestions } from '../text/MentionSuggestions';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { RatingStars } from '../ui/RatingStars';
import { Text } from '../ui/Text';
import { ComposerBookCard } from './ComposerBookCard';
import { ComposerPhotos } from './ComposerPhotos';
import { ComposerToolbar } from './ComposerToolbar';

const TITLE_KEYS = {
  text: 'composer.title',
  review: 'composer.reviewTitle',
  quotation: 'quotation.composerTitle',
} as const;

interface ComposerFormProps {
  initialDraft: PostDraft;
  params: ComposerParams;
  onCancel: () => void;
}

export function ComposerForm({ initialDraft, params, onCancel }: ComposerFormProps): ReactElement {
  const { t } = useTranslation();
  const author = useCurrentUser();
  const inputRef = useRef<TextInput>(null);
  const [isBookPickerVisible, setIsBookPickerVisible] = useState(false);
  const { draft, updateDraft, ...form } = useComposerForm(initialDraft, params);
  const { photos, book, rating, quotation } = draft;
  const mentions = useMentionInput(
    inputRef,
    draft.text,
    text => updateDraft({ text }),
    draft.club?.id,
  );
  const picker = usePhotoPicker({
    maxCount: MAX_PHOTOS_PER_POST - photos.length,
    onPicked: newPhotos =>
      updateDraft({ photos: [...photos, ...newPhotos.map(photo => ({ ...photo, altText: '' }))] }),
  });
  const isPublished = !!params.postId;
  const hasPhotos = photos.length > 0;

  const kind = getDraftKind(draft);
  const title = t(isPublished || params.outboxEntryId ? 'common.edit' : TITLE_KEYS[kind]);

  function addQuotation(): void {
    updateDraft({ text: '', quotation: { ...EMPTY_QUOTATION, text: draft.text } });
  }

  function removeQuotation(): void {
    updateDraft({
      quotation: null,
      text: [quotation?.text, draft.text].filter(Boolean).join('\n\n'),
    });
  }

  const submitButton = (
    <Button
      size="small"
      label={t(isPublished ? 'common.save' : 'composer.submit')}
      disabled={!form.canSubmit || picker.isProcessing}
      loading={form.isSubmitting}
      onPress={form.submitDraft}
    />
  );

  // The form stays mounted, so its draft outlasts a suspension that is undone.
  if (author.status === 'suspended') {
    return (
      <FormScreenLayout header={<ScreenHeader title={title} onCancel={onCancel} />}>
        <SuspensionState />
        {quotation && (
          <Text variant="quote" selectable>
            {quotation.text}
          </Text>
        )}
        {draft.text !== '' && <Text selectable>{draft.text}</Text>}
      </FormScreenLayout>
    );
  }
  return (
    <FormScreenLayout
      header={<ScreenHeader title={title} onCancel={onCancel} actions={submitButton} />}
      footer={
        <>
          <MentionSuggestions users={mentions.suggestions} onSelect={mentions.insertMention} />
          <FieldError message={form.errorMessage} />
          {!form.errorMessage && form.requirement ? (
            <Text variant="captionStrong" tone="warning" aria-live="polite">
              {form.requirement}
            </Text>
          ) : null}
          <ComposerToolbar
            draft={draft}
            picker={picker}
            canAttach={!isPublished}
            onAddQuotation={addQuotation}
            onAddBook={() => setIsBookPickerVisible(true)}
          />
        </>
      }
    >
      <OfflineBanner
        message={t(isPublished ? 'composer.offlineEdit' : 'composer.offline')}
        style={styles.banner}
      />
      <AuthorHeader author={author} opensProfile={false}>
        <AudiencePicker
          club={draft.club}
          onChange={isPublished ? undefined : club => updateDraft({ club })}
        />
      </AuthorHeader>
      {quotation && (
        <QuotationEditor
          quotation={quotation}
          isPageInvalid={!!validatePage(quotation.page, book)}
          onChange={nextQuotation => updateDraft({ quotation: nextQuotation })}
          onRemove={isPublished ? undefined : removeQuotation}
        />
      )}
      <GrowingTextInput
        ref={inputRef}
        autoFocus={!quotation}
        scrollEnabled={false}
        aria-label={t('composer.textLabel')}
        placeholder={
          quotation
            ? t('quotation.notePlaceholder')
            : t(book ? 'composer.bookPlaceholder' : 'composer.placeholder')
        }
        style={[
          styles.input,
          quotation && styles.note,
          kind === 'text' && !book && !hasPhotos && styles.soleInput,
        ]}
        {...mentions.inputProps}
      />
      {isPublished ? (
        <>
          {book && <AttachedBook book={book} detail={rating && <RatingStars rating={rating} />} />}
          {hasPhotos && <PhotoGrid photos={photos.map(photo => ({ ...photo, url: photo.uri }))} />}
        </>
      ) : (
        <>
          {book && <ComposerBookCard book={book} draft={draft} onChange={updateDraft} />}
          {!book && kind !== 'text' && (
            <Button
              variant="secondary"
              size="large"
              icon={BookOpen}
              label={t('composer.book.pickerTitle')}
              onPress={() => setIsBookPickerVisible(true)}
            />
          )}
          {hasPhotos && (
            <ComposerPhotos
              photos={photos}
              onChange={nextPhotos => updateDraft({ photos: nextPhotos })}
            />
          )}
        </>
      )}
      <SpoilerSwitchCard control={form.spoiler} />
      <PhotoSourceSheet picker={picker} />
      <BookPickerSheet
        visible={isBookPickerVisible}
        onClose={() => setIsBookPickerVisible(false)}
        onSelect={nextBook => updateDraft(replaceBook(draft, nextBook))}
      />
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
  input: { minHeight: 92, flexShrink: 0 },
  note: { minHeight: 44 },
  soleInput: { flexGrow: 1 },
});
