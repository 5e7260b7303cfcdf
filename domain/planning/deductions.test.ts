import { expect, test } from 'vitest';
import { aTransaction } from '../../dev/samples/records';
import { isLikelyDeductible } from './deductions';

const createCharge = (description, categoryId) =>
  aTransaction({ date: '2026-03-01', amount: '-900.00', description, categoryId });

test.each([
  ['Dra. Pérez', 'health'],
  ['Clínica Dental Roma', 'health'],
  ['Colegiatura marzo', 'education'],
  ['GNP Gastos Médicos', 'insurance'],
  ['Cruz Roja', 'donations'],
  ['Hospital Ángeles Universidad', 'health'],
  ['Dr. Benavides', 'health'],
  ['Colegio San Pablo', 'education'],
  ['Fundación Universidad Veracruzana', 'donations'],
])('suggests %s', (description, categoryId) => {
  expect(isLikelyDeductible(createCharge(description, categoryId))).toBe(true);
});

test.each([
  ['Farmacias del Dr. Simi', 'health'],
  ['Farmacia Hospital Ángeles', 'health'],
  ['Inscripción Colegio Madrid', 'education'],
  ['Colegiatura Universidad', 'education'],
  ['San Pablo Consultorio', 'health'],
  ['Quálitas Auto', 'insurance'],
])('does not suggest %s', (description, categoryId) => {
  expect(isLikelyDeductible(createCharge(description, categoryId))).toBe(false);
});
