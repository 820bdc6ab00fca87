import { useState } from 'react';

import type { ToolParams } from '../../common/routes/routes';

export const SECTION_IDS = ['zones', 'difference', 'schedule'] as const;

type SectionId = (typeof SECTION_IDS)[number];
type Params = ToolParams<'date'> | undefined;

function getRequestedSectionId(params: Params): SectionId {
  if (params?.inputs !== undefined) {
    return params.inputs.mode === 'zones' ? 'zones' : 'difference';
  }
  return SECTION_IDS.find((id) => id === params?.sectionId) ?? 'zones';
}

/** The user's choice of sub-tab holds until `params` change, as they do on a notification tap. */
export function useSectionId(params: Params): [SectionId, (sectionId: SectionId) => void] {
  const [choice, setChoice] = useState<{ params: Params; sectionId: SectionId } | null>(null);
  const isChoiceCurrent = choice !== null && choice.params === params;
  return [
    isChoiceCurrent ? choice.sectionId : getRequestedSectionId(params),
    (sectionId) => setChoice({ params, sectionId }),
  ];
}
