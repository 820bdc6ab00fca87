import { COMMON_UNIT_IDS } from '../units/commonUnitIds';
import { convertUnit } from '../units/convertUnit';
import { getUnit, getUnitSymbol, type UnitId } from '../units/units';
import type { QueryContext } from './QueryContext';
import { listNameCandidates } from './queryNames';
import type { Reading } from './QuickAnswer';
import { listTrimmedForms } from './WordMatcher';

/** The source unit follows its number directly, so the "in" of "5 in cm" is the inch. */
export function findSourceUnits(text: string, { vocabulary, findUnitIds }: QueryContext): UnitId[] {
  const isOneWordName = !text.includes(' ') && findUnitIds(text).length > 0;
  const names = isOneWordName ? [text] : listTrimmedForms(text, vocabulary.conversion.atEnd);
  return names.filter(Boolean).flatMap(findUnitIds);
}

export function findTargetUnits(text: string, { vocabulary, findUnitIds }: QueryContext): UnitId[] {
  return listNameCandidates(text, vocabulary.conversion).flatMap(findUnitIds);
}

/** Returns the common units of the category of `unitId`. */
export function listCommonUnits(unitId: UnitId): readonly UnitId[] {
  return COMMON_UNIT_IDS[getUnit(unitId).category];
}

/** True for an uncommon unit that only letter case tells from a common one: ML and mL, Mb and MB. */
export function isRareReading(unitId: UnitId, firstReading: UnitId): boolean {
  const isCommon = (id: UnitId) => listCommonUnits(id).includes(id);
  const foldSymbol = (id: UnitId) => getUnitSymbol(id).replace('bit', 'b').toLowerCase();
  return (
    isCommon(firstReading) && !isCommon(unitId) && foldSymbol(unitId) === foldSymbol(firstReading)
  );
}

export function convertQuantity(
  inputs: { value: string; fromUnitId: UnitId; toUnitId: UnitId },
  isSecondary: boolean,
): Reading {
  const conversion = convertUnit(inputs.value, inputs.fromUnitId, inputs.toUnitId);
  return conversion.status === 'ok'
    ? { status: 'ok', tool: 'unit', inputs, result: conversion.value, isSecondary }
    : { ...conversion, tool: 'unit' };
}
