import type { VerseId } from '@mathani/quran';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { countCharacters, MAX_NOTE_LENGTH } from '@/stores/savedData/records';
import { useAppStore } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import type { SheetControl } from '@/ui/useSheet';

interface NoteSheetProps {
  control: SheetControl;
  title: string;
  verseId: VerseId;
  initialNote: string;
  /** Runs with the current note once the sheet has closed. */
  onDelete: (note: string) => void;
}

const AUTOSAVE_DELAY_MS = 300;
const INPUT_STYLE: TextStyle = { minHeight: 112, maxHeight: 168, textAlignVertical: 'top' };

/**
 * Saves the note during typing and on every kind of dismissal. A note over the limit is never
 * truncated: the sheet stays open until the user shortens it or undoes the edit.
 */
export function NoteSheet({
  control,
  title,
  verseId,
  initialNote,
  onDelete,
}: NoteSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  const updateNote = useAppStore('bookmarks', (state) => state.updateNote);
  const [draft, setDraft] = useState(initialNote);
  const note = draft.trim();
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;

  useEffect(() => {
    if (isTooLong || !control.isOpen) return undefined;
    const timer = setTimeout(() => updateNote(verseId, note), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [control.isOpen, isTooLong, note, updateNote, verseId]);

  const saveAndClose = (onClosed?: () => void): void => {
    if (isTooLong) return;
    updateNote(verseId, note);
    control.closeAndRun(() => onClosed?.());
  };

  return (
    <Sheet control={control} title={title} onDismiss={() => saveAndClose()}>
      <View className="mb-3 flex-row items-center gap-2">
        <Icon icon={BookmarkIcon} size={16} color="accent" isFilled />
        <Text variant="label" color="accent" className="shrink">
          {formatMessage('bookmark.saved')}
        </Text>
      </View>
      <TextField
        label={formatMessage('note.label')}
        placeholder={formatMessage('note.placeholder')}
        error={isTooLong ? formatMessage('note.tooLong', { max: MAX_NOTE_LENGTH }) : undefined}
        value={draft}
        onChangeText={setDraft}
        multiline
        style={INPUT_STYLE}
      />
      <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color={isTooLong ? 'error' : 'secondary'}>
          {formatMessage('note.counter', { count: characterCount, max: MAX_NOTE_LENGTH })}
        </Text>
        {draft !== initialNote && (
          <Chip
            icon={Undo2}
            label={formatMessage('note.undo')}
            onPress={() => setDraft(initialNote)}
          />
        )}
      </View>
      <View className="mt-1 flex-row flex-wrap gap-3">
        <Button
          tone="neutral"
          icon={Trash}
          label={formatMessage('common.delete')}
          disabled={isTooLong}
          onPress={() => saveAndClose(() => onDelete(note))}
          className="grow"
        />
        <Button
          label={formatMessage('bookmark.done')}
          disabled={isTooLong}
          onPress={saveAndClose}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
