import Divide from 'lucide-react-native/icons/divide';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/fields/FieldMessage';
import { Icon } from '../../ui/Icon';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { OperandInput } from './OperandInput';
import type { FractionsForm } from './useFractionsForm';

const OPERATION_ICONS = { add: Plus, subtract: Minus, multiply: X, divide: Divide };

export function OperandsCard({ form }: { form: FractionsForm }): ReactElement {
  const { operands, visibleFields } = form;
  const { operation } = form.problem;
  return (
    <Card style={styles.card}>
      <View style={[styles.operands, LEFT_TO_RIGHT]}>
        <OperandInput operandId="first" fields={operands.first} />
        {operation !== 'simplify' && (
          <>
            <Icon source={OPERATION_ICONS[operation]} color="primary" />
            <OperandInput operandId="second" fields={operands.second} />
          </>
        )}
      </View>
      <FieldMessage
        errorMessage={visibleFields.find((field) => field.errorMessage)?.errorMessage}
        hint={visibleFields.find((field) => field.hint)?.hint}
        style={styles.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 0 },
  operands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    columnGap: 6,
  },
  message: { paddingBottom: 12, textAlign: 'center' },
});
