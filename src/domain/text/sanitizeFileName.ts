import { removeDirectionMarks } from './directionMarks';

/** 60 code points stay below the 255-byte file name limit in UTF-8. */
const MAX_NAME_LENGTH = 60;

/** Returns `name` without path separators, reserved characters or a leading dot. */
export function sanitizeFileName(name: string): string {
  const safeName = removeDirectionMarks(name)
    .replace(/[\u0000-\u001f/\\:*?"<>|#%\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  return Array.from(safeName).slice(0, MAX_NAME_LENGTH).join('').trim() || 'document';
}
