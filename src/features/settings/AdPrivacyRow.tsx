import type { ReactElement } from 'react';

export function AdPrivacyRow(): ReactElement | null {
  return null;
}
