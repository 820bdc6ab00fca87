import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { IconTile } from '../../../ui/IconTile';
import type { Hue } from '../../../ui/theme/colors';

const HUES: Hue[] = ['blue', 'green', 'orange', 'purple'];

/** Initials of a script without case would join into a word, so such a name gets only one. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const hasCase = name.toUpperCase() !== name.toLowerCase();
  return initials
    .slice(0, hasCase ? 2 : 1)
    .join('')
    .toUpperCase();
}

/** A client's initials, in a colour that depends only on the name. */
export function ClientTile({ name }: { name: string }): ReactElement {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <IconTile hue={HUES[hash % HUES.length] ?? 'blue'} content={getInitials(name) || ReceiptText} />
  );
}
