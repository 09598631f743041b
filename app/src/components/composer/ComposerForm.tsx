import { MAX_PHOTOS_PER_POST } from '@derkenar/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useComposerForm } from '../../hooks/composer/useComposerForm';
import type { ComposerParams } from '../../hooks/composer/useInitialDraft';
import { useMentionInput } from '../../hooks/composer/useMentionInput';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import type { PostDraft } from '../../hooks/posts/usePendingPosts';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { SuspensionNotice } from '../account/StatusNotices';
import { AttachedBook } from '../book/AttachedBook';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { AudiencePicker } from '../club/AudiencePicker';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { OfflineBanner } from '../network/OfflineBanner';
import { PhotoGrid } from '../photo/PhotoGrid';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { AuthorHeader } from '../post/AuthorHeader';
import { GrowingTextInput } from '../text/GrowingTextInput';
import { MentionSuggestions } from '../text/MentionSuggestions';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { RatingStars } from '../ui/RatingStars';
import { Text } from '../ui/Text';
import { ComposerBookCard } from './ComposerBookCard';
import { ComposerPhotos } from './ComposerPhotos';
import { ComposerToolbar } from './ComposerToolbar';

interface ComposerFormProps {
  title: string;
  initialDraft: PostDraft;
  params: ComposerParams;
  onCancel: () => void;
}

export function ComposerForm({
  title,
  initialDraft,
  params,
  onCancel,
}: ComposerFormProps): ReactElement {
  const { t } = useTranslation();
  const author = useCurrentUser();
  const inputRef = useRef<TextInput>(null);
  const [isBookPickerVisible, setIsBookPickerVisible] = useState(false);
  const { draft, updateDraft, ...form } = useComposerForm(initialDraft, params);
  const { photos, book, rating } = draft;
  const mentions = useMentionInput(inputRef, draft.text, text => updateDraft({ text }));
  const picker = usePhotoPicker({
    maxCount: MAX_PHOTOS_PER_POST - photos.length,
    onPicked: newPhotos =>
      updateDraft({ photos: [...photos, ...newPhotos.map(photo => ({ ...photo, altText: '' }))] }),
  });
  const isPublished = !!params.postId;
  const hasPhotos = photos.length > 0;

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
        <SuspensionNotice />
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
          <ComposerToolbar
            draft={draft}
            picker={picker}
            canAttach={!isPublished}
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
      <GrowingTextInput
        ref={inputRef}
        autoFocus
        scrollEnabled={false}
        aria-label={t('composer.textLabel')}
        placeholder={t(book ? 'composer.bookPlaceholder' : 'composer.placeholder')}
        style={[styles.input, !book && !hasPhotos && styles.soleInput]}
        {...mentions.inputProps}
      />
      {isPublished ? (
        <>
          {book && <AttachedBook book={book} detail={rating && <RatingStars rating={rating} />} />}
          {hasPhotos && <PhotoGrid photos={photos.map(photo => ({ ...photo, url: photo.uri }))} />}
        </>
      ) : (
        <>
          {book && (
            <ComposerBookCard
              book={book}
              isClubPost={!!draft.club}
              rating={rating}
              onChange={updateDraft}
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
      <PhotoSourceSheet picker={picker} />
      <BookPickerSheet
        visible={isBookPickerVisible}
        onClose={() => setIsBookPickerVisible(false)}
        onSelect={nextBook =>
          updateDraft({ book: nextBook, rating: nextBook.id === book?.id ? rating : null })
        }
      />
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
  input: { minHeight: 92, flexShrink: 0 },
  soleInput: { flexGrow: 1 },
});
