import { captureState } from './captureState';

const PARTS = ['whole', 'numerator', 'denominator'];
const LONG_PARTS = ['999999999999999', '123456789012347', '987654321098767'];

/** The operation's label key, then each operand as its whole number, numerator and denominator. */
const STATES = {
  empty: ['keys.add', [], []],
  filled: ['keys.add', ['', '1', '2'], ['', '1', '3']],
  mixed: ['keys.divide', ['-1', '2', '3'], ['', '14', '15']],
  simplify: ['fractions.simplify', ['', '-80', '194'], []],
  longest: ['keys.multiply', LONG_PARTS, ['', '999999999999998', '999999999999997']],
  invalid: ['keys.add', ['', '1', '0'], ['', '1', '3']],
};

for (const [stateName, [operationKey, first, second]] of Object.entries(STATES)) {
  captureState(`fractions-${stateName}`, async (app, t) => {
    await app.openTool('fraction');
    await app.pressTab(t(operationKey));
    for (const [operandId, texts] of Object.entries({ first, second })) {
      for (const [index, text] of texts.entries()) {
        await app.enterText(t(`fractions.${operandId}.${PARTS[index]}`), text);
      }
    }
  });
}
