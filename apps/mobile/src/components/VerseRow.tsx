import { formatVerseId } from '@mathani/quran';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { IconButton } from '@/ui/IconButton';
import { openReader } from './navigation';
import { useRowFontSize } from './useRowFontSize';
import { useVerseSharing } from './useVerseSharing';
import { VerseBody, type VerseBodyProps } from './VerseBody';
import { VerseTitleButton } from './VerseTitleButton';

export interface VerseRowProps extends Omit<VerseBodyProps, 'fontSize'> {
  /** Shows `2:3` in place of `Al-Baqara 2:3`, for a row under its surah's heading. */
  isSurahNameHidden?: boolean;
  /** Tints the card, as for the source of a list of similar verses. */
  isEmphasized?: boolean;
  /** Rendered before the copy button. */
  accessory?: ReactNode;
  footer?: ReactNode;
  /** Called before the Reader opens. */
  onOpen?: (() => void) | undefined;
  onCopy?: (() => void) | undefined;
}

/** A verse in a list. Pressing it opens the Reader at that verse. */
export function VerseRow({
  isSurahNameHidden = false,
  isEmphasized = false,
  accessory,
  footer,
  onOpen,
  onCopy,
  ...bodyProps
}: VerseRowProps): ReactNode {
  const { location, displayMode } = bodyProps;
  const { formatMessage, formatVerseTitle } = useLocale();
  const { copyVerses } = useVerseSharing();
  const fontSize = useRowFontSize();
  const title = formatVerseTitle(location);

  const openVerse = (): void => {
    onOpen?.();
    openReader(location);
  };

  const copyVerse = (): void => {
    onCopy?.();
    copyVerses([location], displayMode);
  };

  // The card holds other buttons, so its title is the button for screen readers and keyboards.
  return (
    <Pressable
      testID={`verse-row-${formatVerseId(location)}`}
      accessible={false}
      tabIndex={-1}
      onPress={openVerse}
      className={`rounded-card border px-4 pb-3 active:opacity-70 ${isEmphasized ? 'border-accent bg-tint' : 'border-rule bg-card'}`}
    >
      <View className="-me-3 flex-row items-center">
        <VerseTitleButton
          location={location}
          isSurahNameHidden={isSurahNameHidden}
          onPress={openVerse}
        />
        {accessory}
        <IconButton
          icon={Copy}
          size={18}
          color="secondary"
          label={formatMessage('verse.copy', { title })}
          onPress={copyVerse}
        />
      </View>
      <VerseBody {...bodyProps} fontSize={fontSize} />
      {footer}
    </Pressable>
  );
}
