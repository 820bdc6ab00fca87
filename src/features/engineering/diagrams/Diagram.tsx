import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { CalculatorId, VariantId } from '../../../domain/engineering/EngineeringProblem';
import type { QuantityId } from '../../../domain/engineering/quantities';
import { BeamDrawing } from './BeamDrawing';
import { DiagramTargetContext } from './DiagramMarks';
import { FlowDrawing } from './FlowDrawing';
import { OeeDrawing } from './OeeDrawing';
import { OhmDrawing } from './OhmDrawing';
import { PressureDrawing } from './PressureDrawing';
import { TaktDrawing } from './TaktDrawing';
import { ThermalDrawing } from './ThermalDrawing';
import { TorqueDrawing } from './TorqueDrawing';

const WIDTH = 160;
const HEIGHT = 96;

const DRAWINGS: Record<CalculatorId, ComponentType<{ variantId?: VariantId }>> = {
  ohm: OhmDrawing,
  beam: BeamDrawing,
  pressure: PressureDrawing,
  flow: FlowDrawing,
  torque: TorqueDrawing,
  thermal: ThermalDrawing,
  oee: OeeDrawing,
  takt: TaktDrawing,
};

interface DiagramProps {
  calculatorId: CalculatorId;
  variantId?: VariantId;
  targetId?: QuantityId;
}

/** Screen readers skip it, because the formula and the field labels carry the same symbols. */
export const Diagram = memo(function Diagram({ calculatorId, variantId, targetId }: DiagramProps) {
  const Drawing = DRAWINGS[calculatorId];
  return (
    <View aria-hidden style={styles.frame}>
      <DiagramTargetContext value={targetId}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G strokeLinecap="round" strokeLinejoin="round">
            <Drawing variantId={variantId} />
          </G>
        </Svg>
      </DiagramTargetContext>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: WIDTH, maxWidth: '100%', height: HEIGHT },
});
