import type { ReactElement } from 'react';

import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** A force on a piston, above a fluid that presses on its cylinder. */
export function PressureDrawing(): ReactElement {
  return (
    <>
      <Shape path="M44 48 V82 q0 6 6 6 h56 q6 0 6 -6 V48 Z" fill="primaryMuted" />
      <Shape path="M44 24 V48 M112 24 V48" />
      <Shape path="M44 39 h68 v9 h-68 Z" fill="surfaceMuted" />
      <Arrow from={[78, 7]} to={[78, 35]} />
      <Arrow from={[65, 68]} to={[50, 68]} color="primary" />
      <Arrow from={[91, 68]} to={[106, 68]} color="primary" />
      <Guide path="M104 43.5 H126" />
      <SymbolLabel quantityId="force" at={[92, 16]} />
      <SymbolLabel quantityId="area" at={[136, 44]} />
      <SymbolLabel quantityId="pressure" at={[78, 67]} />
    </>
  );
}
