import type { ReactElement } from 'react';

import type { VariantId } from '../../../domain/engineering/EngineeringProblem';
import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** A pipe, with its section at the near end. */
export function FlowDrawing({ variantId }: { variantId?: VariantId }): ReactElement {
  return (
    <>
      <Shape path="M42 24 H116 a12 25 0 0 1 0 50 H42 Z" fill="primaryMuted" />
      <Shape path="M42 24 a12 25 0 0 0 0 50 a12 25 0 0 0 0 -50 Z" fill="accentMuted" />
      <Arrow from={[64, 35]} to={[90, 35]} color="primary" />
      <Arrow from={[64, 49]} to={[98, 49]} color="primary" />
      <Arrow from={[64, 63]} to={[90, 63]} color="primary" />
      <Arrow from={[134, 49]} to={[155, 49]} />
      {variantId === 'pipe' && (
        <>
          <Guide path="M20 24 h6 m-3 0 v50 m-3 0 h6" />
          <SymbolLabel quantityId="pipeDiameter" at={[11, 49]} />
        </>
      )}
      <SymbolLabel quantityId="flowArea" at={[42, 49]} />
      <SymbolLabel quantityId="velocity" at={[111, 48]} />
      <SymbolLabel quantityId="flowRate" at={[144, 33]} />
    </>
  );
}
