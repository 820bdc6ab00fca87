import type { ReactElement } from 'react';

import { Guide, Shape, SymbolLabel } from './DiagramMarks';

/** The planned time, from which each factor takes its loss in turn. */
export function OeeDrawing(): ReactElement {
  return (
    <>
      <Shape
        path="M32 9 h116 v14 h-116 Z M32 30 h94 v14 h-94 Z M32 51 h76 v14 h-76 Z"
        fill="accentMuted"
      />
      <Shape
        path="M32 9 h94 v14 h-94 Z M32 30 h76 v14 h-76 Z M32 51 h62 v14 h-62 Z"
        fill="primaryMuted"
      />
      <Guide path="M126 23 v7 M108 44 v7 M32 70 v6 m0 -3 h62 m0 -3 v6" />
      <SymbolLabel quantityId="availability" at={[18, 16]} />
      <SymbolLabel quantityId="performance" at={[18, 37]} />
      <SymbolLabel quantityId="quality" at={[18, 58]} />
      <SymbolLabel quantityId="oee" at={[63, 85]} />
    </>
  );
}
