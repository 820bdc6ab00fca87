import type { ReactElement } from 'react';

import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** Evenly spaced parts on a conveyor, above a shift with its break. */
export function TaktDrawing(): ReactElement {
  return (
    <>
      <Shape
        path="M20 30 h18 v16 h-18 Z M56 30 h18 v16 h-18 Z M92 30 h18 v16 h-18 Z"
        fill="primaryMuted"
      />
      <Shape path="M17 46 h98 a4 4 0 0 1 0 8 h-98 a4 4 0 0 1 0 -8 Z" fill="surfaceMuted" />
      <Guide path="M29 30 v5 M65 30 v5 M101 30 v5 M29 20 v6 m0 -3 h36 m0 -3 v6" />
      <Arrow from={[117, 38]} to={[133, 38]} />
      <Shape path="M32 68 h116 v20 h-116 Z" fill="primaryMuted" />
      <Shape path="M78 68 h26 v20 h-26 Z" fill="accentMuted" />
      <SymbolLabel quantityId="taktTime" at={[47, 12]} />
      <SymbolLabel quantityId="demand" at={[145, 38]} />
      <SymbolLabel quantityId="availableTime" at={[19, 78]} />
      <SymbolLabel quantityId="breakTime" at={[91, 78]} />
    </>
  );
}
