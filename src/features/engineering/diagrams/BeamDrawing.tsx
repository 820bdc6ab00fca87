import type { ReactElement } from 'react';

import type { VariantId } from '../../../domain/engineering/EngineeringProblem';
import { Arrow, createCirclePath, Guide, Shape, SymbolLabel } from './DiagramMarks';

function CrossSection({ variantId }: { variantId?: VariantId }) {
  if (variantId === 'rectangle') {
    return (
      <>
        <Shape path="M112 28 h22 v36 h-22 Z" fill="primaryMuted" />
        <Guide path="M112 68 v6 m0 -3 h22 m0 -3 v6 M137 28 h6 m-3 0 v36 m-3 0 h6" />
        <SymbolLabel quantityId="width" at={[123, 83]} />
        <SymbolLabel quantityId="height" at={[151, 46]} />
      </>
    );
  }
  if (variantId === 'otherSection') {
    return (
      <>
        <Shape path="M111 28 h24 v6 h-9 v24 h9 v6 h-24 v-6 h9 v-24 h-9 Z" fill="primaryMuted" />
        <Guide path="M108 46 h28" isDashed />
        <Guide path="M137 28 h6 m-3 0 v18 m-3 0 h6" />
        <SymbolLabel quantityId="secondMoment" at={[123, 78]} />
        <SymbolLabel quantityId="fiberDistance" at={[151, 37]} />
      </>
    );
  }
  const isTube = variantId === 'tube';
  return (
    <>
      <Shape path={createCirclePath([132, 46], 18)} fill="primaryMuted" />
      {isTube && <Shape path={createCirclePath([132, 46], 12)} fill="surface" />}
      {isTube && <SymbolLabel quantityId="innerDiameter" at={[132, 46]} />}
      <Guide path="M114 68 v6 m0 -3 h36 m0 -3 v6" />
      <SymbolLabel quantityId={isTube ? 'outerDiameter' : 'diameter'} at={[132, 83]} />
    </>
  );
}

/** A length of beam under a moment, with its stress profile, beside its cross-section. */
export function BeamDrawing({ variantId }: { variantId?: VariantId }): ReactElement {
  return (
    <>
      <Shape path="M19 28 h66 v36 h-66 Z" fill="primaryMuted" />
      <Shape path="M52 28 h15 L37 64 h15 Z" fill="accentMuted" />
      <Guide path="M15 46 h76" isDashed />
      <Arrow from={[13, 64]} via={[-2, 46]} to={[13, 28]} />
      <Arrow from={[91, 64]} via={[106, 46]} to={[91, 28]} />
      <SymbolLabel quantityId="moment" at={[12, 78]} />
      <SymbolLabel quantityId="stress" at={[60, 15]} />
      <CrossSection variantId={variantId} />
    </>
  );
}
