import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../common/routes/routes';
import { CALCULATOR_IDS } from '../../domain/engineering/EngineeringProblem';
import { CalculatorForm } from './CalculatorForm';
import { CalculatorList } from './CalculatorList';

/** Shows the calculator that the route names, or else the list. */
export function EngineeringScreen({ route, navigation }: StackScreenProps<'eng'>): ReactElement {
  const { inputs, sectionId } = route.params ?? {};
  const calculatorId = inputs?.calculatorId ?? CALCULATOR_IDS.find((id) => id === sectionId);
  if (calculatorId === undefined) {
    return <CalculatorList onOpen={(id) => navigation.push('eng', { sectionId: id })} />;
  }
  return <CalculatorForm calculatorId={calculatorId} savedProblem={inputs} />;
}
