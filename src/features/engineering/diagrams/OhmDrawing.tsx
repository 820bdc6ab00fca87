import type { ReactElement } from 'react';

import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** A cell that drives a current through a resistor, which gives off heat. */
export function OhmDrawing(): ReactElement {
  return (
    <>
      <Shape path="M36 52 V32 q0 -4 4 -4 H110 q4 0 4 4 V80 q0 4 -4 4 H40 q-4 0 -4 -4 V60" />
      <Shape path="M25 52 H47 M30 60 H42" />
      <Guide path="M43 44 h6 M46 41 v6" />
      <Shape path="M107 40 h14 v32 h-14 Z" fill="primaryMuted" />
      <Arrow from={[66, 18]} to={[98, 18]} color="primary" />
      <Arrow from={[127, 49]} to={[137, 44]} />
      <Arrow from={[127, 63]} to={[137, 68]} />
      <SymbolLabel quantityId="voltage" at={[12, 56]} />
      <SymbolLabel quantityId="current" at={[54, 16]} />
      <SymbolLabel quantityId="resistance" at={[94, 56]} />
      <SymbolLabel quantityId="electricPower" at={[148, 56]} />
    </>
  );
}
