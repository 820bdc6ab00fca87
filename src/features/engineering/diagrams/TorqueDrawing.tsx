import type { ReactElement } from 'react';

import { Arrow, Guide, Shape, SymbolLabel } from './DiagramMarks';

/** A motor that turns its shaft. */
export function TorqueDrawing(): ReactElement {
  return (
    <>
      <Shape path="M28 70 l-6 10 h52 l-6 -10 M37 26 v-7 h22 v7" fill="surfaceMuted" />
      <Shape path="M80 44 h66 v8 h-66 Z" fill="surfaceMuted" />
      <Shape path="M80 36 h8 v24 h-8 Z" fill="surfaceMuted" />
      <Shape path="M23 26 H80 V70 H23 q-8 0 -8 -8 V34 q0 -8 8 -8 Z" fill="primaryMuted" />
      <Guide path="M25 33 h46 M25 63 h46 M25 43 h9 M25 53 h9 M62 43 h9 M62 53 h9" />
      <Arrow from={[99, 28]} via={[117, 48]} to={[99, 68]} />
      <Arrow from={[123, 28]} via={[141, 48]} to={[123, 68]} color="primary" />
      <SymbolLabel quantityId="shaftPower" at={[48, 48]} />
      <SymbolLabel quantityId="torque" at={[101, 82]} />
      <SymbolLabel quantityId="rotationalSpeed" at={[126, 82]} />
    </>
  );
}
