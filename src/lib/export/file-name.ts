import type { TFunction } from 'i18next';
import type { Statement } from './statement';

// Everything but letters, digits and hyphens. File systems, URIs and mail clients each reject others.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;

/** Returns a name such as `Walktab 2027-01-05 to 2027-02-04 Biscuit.pdf`. */
export function getStatementFileName(
  { period, dog }: Pick<Statement, 'period' | 'dog'>,
  extension: string,
  t: TFunction,
): string {
  const dogName = dog?.name.replace(UNSAFE_CHARACTERS, ' ').trim();
  const baseName = [t('export.fileName', { ...period }), dogName].filter(Boolean).join(' ');
  return `${baseName}.${extension}`;
}
