import fc from 'fast-check';
import { runInThisContext } from 'node:vm';

import { Decimal } from '../numbers/Decimal';
import { getUnit, isUnitId, listUnitIds } from '../units/units';
import { CALCULATOR_TABLE } from './calculatorTable';
import { getQuantity, QUANTITY_IDS } from './quantities';
import { convertFromSi, convertToSi, listAlternativeUnitIds } from './quantityUnits';
import { solveProblem } from './solveProblem';

const RUNS = { numRuns: 10 };
const ROOT_DEGREES = { '': 1, '√': 2, '³√': 3, '⁴√': 4 };
// prettier-ignore
const JAVASCRIPT_SYMBOLS = { '×': '*', '÷': '/', '−': '-', π: 'Math.PI', '²': '**2', '³': '**3', '⁴': '**4' };

const REARRANGEMENTS = Object.entries(CALCULATOR_TABLE).flatMap(([calculatorId, calculator]) =>
  calculator.rearrangements.map((rearrangement) => {
    const { variantId, target } = rearrangement;
    const name = [calculatorId, variantId, target.outputId].filter(Boolean).join('/');
    return { ...rearrangement, name, calculatorId, targetId: target.outputId };
  }),
);

const mapIds = (quantityIds, getValue) =>
  Object.fromEntries(quantityIds.map((id) => [id, getValue(id)]));

const unitIdsArbitrary = fc.record(
  mapIds(QUANTITY_IDS, (quantityId) => {
    const unitId = getQuantity(quantityId).defaultUnitId;
    return fc.constantFrom(
      ...(isUnitId(unitId)
        ? listUnitIds(getUnit(unitId).category)
        : listAlternativeUnitIds(unitId)),
    );
  }),
);

/** Solutions from distinct inputs of 1 to 99 default units, with each quantity in a random unit. */
function createSolutionArbitrary({ calculatorId, variantId, targetId, inputIds }) {
  const length = { minLength: inputIds.length, maxLength: inputIds.length };
  return fc
    .tuple(fc.uniqueArray(fc.integer({ min: 1, max: 99 }), length), unitIdsArbitrary)
    .map(([amounts, unitIds]) => {
      const values = mapIds(inputIds, (id) => {
        const siValue = convertToSi(
          new Decimal(amounts[inputIds.indexOf(id)]),
          getQuantity(id).defaultUnitId,
        );
        return convertFromSi(siValue, unitIds[id]).toPrecision(12);
      });
      return solveProblem({ calculatorId, variantId, targetId, values, unitIds });
    })
    .filter(({ status }) => status === 'ok')
    .map(({ value }) => value);
}

/** Returns the rearrangements that give an input of `forward` back from its target. */
function listInverses(forward) {
  const knownIds = [...forward.inputIds, ...forward.outputIds];
  return REARRANGEMENTS.filter(
    ({ inputIds, targetId }) =>
      inputIds.includes(forward.targetId) &&
      [...inputIds, targetId].every((id) => knownIds.includes(id)),
  );
}

/** Evaluates a formula's text in JavaScript numbers. A root spans the whole formula. */
function evaluateTemplate(template, siValues) {
  const [, root = '', radicand] = /^([³⁴]?√)?(.*)$/.exec(template);
  const source = radicand
    .replace(/\{(\w+)\}/g, (_match, id) => `(${siValues[id]})`)
    .replace(/2π/g, '2*π')
    .replace(/[×÷−π²³⁴]/g, (symbol) => JAVASCRIPT_SYMBOLS[symbol]);
  return runInThisContext(source) ** (1 / ROOT_DEGREES[root]);
}

const ROUND_TRIPS = REARRANGEMENTS.flatMap((forward) =>
  listInverses(forward).map((inverse) => ({ forward, inverse })),
);

test('every rearrangement has an inverse', () => {
  expect(REARRANGEMENTS.filter((forward) => listInverses(forward).length === 0)).toEqual([]);
});

test.each(ROUND_TRIPS)('$inverse.name inverts $forward.name', ({ forward, inverse }) => {
  fc.assert(
    fc.property(createSolutionArbitrary(forward), ({ problem: { unitIds }, values }) => {
      const inverseValues = mapIds(inverse.inputIds, (id) => values[id].toString());

      const solution = solveProblem({ ...inverse, values: inverseValues, unitIds }).value;

      const ratio = solution.values[inverse.targetId].div(values[inverse.targetId]);
      expect(ratio.toNumber()).toBeCloseTo(1, 13);
    }),
    RUNS,
  );
});

test.each(REARRANGEMENTS)('$name calculates the formulas that it shows', (rearrangement) => {
  fc.assert(
    fc.property(createSolutionArbitrary(rearrangement), ({ problem, values }) => {
      const siValues = mapIds(Object.keys(values), (id) =>
        convertToSi(values[id], problem.unitIds[id]),
      );

      return rearrangement.formulas.every(
        ({ template, outputId }) =>
          Math.abs(evaluateTemplate(template, siValues) / siValues[outputId] - 1) < 1e-9,
      );
    }),
    RUNS,
  );
});

test.each(REARRANGEMENTS)(
  '$name gives a finite result or an error at an input',
  (rearrangement) => {
    const { inputIds, targetId } = rearrangement;
    const createExtremeArbitrary = (id) =>
      fc.constantFrom(
        '0',
        '1e-15',
        '1',
        '100',
        '999999999999999',
        getQuantity(id).range === 'signed' ? '-1' : '0',
      );
    fc.assert(
      fc.property(
        fc.record(mapIds(inputIds, createExtremeArbitrary)),
        unitIdsArbitrary,
        (values, unitIds) => {
          const result = solveProblem({ ...rearrangement, values, unitIds });

          return result.status === 'ok'
            ? result.value.values[targetId].isFinite()
            : inputIds.includes(result.quantityId);
        },
      ),
    );
  },
);
