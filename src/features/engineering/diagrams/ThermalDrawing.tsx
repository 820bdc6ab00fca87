import type { ReactElement } from 'react';

import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** A bar, fixed at one end, that lengthens as it is heated. */
export function ThermalDrawing(): ReactElement {
  return (
    <>
      <Guide path="M16 32 l-6 6 M16 41 l-6 6 M16 50 l-6 6 M16 59 l-6 6" />
      <Shape path="M16 31 V65" />
      <Shape path="M116 38 h30 v20 h-30 Z" fill="accentMuted" />
      <Shape path="M16 38 h100 v20 h-100 Z" fill="primaryMuted" />
      <Guide path="M16 23 v6 m0 -3 H146 m0 -3 v6 M116 23 v6" />
      <Arrow from={[42, 85]} to={[42, 66]} />
      <Arrow from={[58, 85]} to={[58, 66]} />
      <Arrow from={[74, 85]} to={[74, 66]} />
      <SymbolLabel quantityId="length" at={[66, 14]} />
      <SymbolLabel quantityId="lengthChange" at={[131, 14]} />
      <SymbolLabel quantityId="temperatureChange" at={[96, 77]} />
    </>
  );
}
