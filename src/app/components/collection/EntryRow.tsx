import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '~/common/ui';
import type { CapsuleMenu } from '../../hooks/useCapsuleMenu';
import type { Entry } from '../../lib/collection/entries';
import { markWords, snippetOf } from '../../lib/search/marks';
import CapsuleRow from '../CapsuleRow';

// Colour alone: a change of weight would break the joins of Arabic letters.
const withMarks = (text: string, words: string[]): ReactNode =>
  markWords(text, words).map((piece, index) =>
    piece.marked ? (
      <Span key={index} className="bg-primary text-onPrimary">
        {piece.text}
      </Span>
    ) : (
      piece.text
    )
  );

/** A capsule in the collection, with what a search found in it. */
function EntryRow({
  capsule,
  foldedTitle,
  letter,
  words,
  menu
}: Entry & { words: string[]; menu: CapsuleMenu }): ReactElement {
  const inTitle = words.filter(word => foldedTitle.includes(word));
  const elsewhere = words.filter(word => !inTitle.includes(word));
  const snippet = letter ? snippetOf(letter, [...elsewhere, ...inTitle]) : '';
  return (
    <CapsuleRow
      capsule={capsule}
      markedTitle={
        inTitle.length > 0 ? withMarks(capsule.title ?? '', inTitle) : undefined
      }
      accessibilityHint={snippet}
      {...menu(capsule)}
    >
      {snippet !== '' && (
        <Text variant="secondary" tone="muted">
          {withMarks(snippet, words)}
        </Text>
      )}
    </CapsuleRow>
  );
}

export default memo(EntryRow);
