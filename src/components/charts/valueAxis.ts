const TARGET_SECTION_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5, 10];
const UNITS = [
  { size: 1e6, suffix: ' M' },
  { size: 1e3, suffix: ' k' },
];

interface ValueAxis {
  min: number;
  step: number;
  /** From the bottom of the axis to its top. */
  labels: string[];
}

function formatAxisValue(value: number): string {
  const magnitude = Math.abs(value);
  const { size, suffix } = UNITS.find((unit) => magnitude >= unit.size) ?? { size: 1, suffix: '' };
  return `${value < 0 ? '−' : ''}$${magnitude / size}${suffix}`;
}

/** An axis in round steps that spans zero and all of `values`. */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(TARGET_SECTION_COUNT, ...values);
  const exactStep = (highest - lowest) / TARGET_SECTION_COUNT;
  const power = 10 ** Math.floor(Math.log10(exactStep));
  const step = power * (STEP_MULTIPLES.find((multiple) => multiple * power >= exactStep) ?? 10);
  const min = Math.floor(lowest / step) * step;
  const labelCount = Math.ceil((highest - min) / step) + 1;
  const labels = Array.from({ length: labelCount }, (_, index) =>
    formatAxisValue(min + index * step),
  );
  return { min, step, labels };
}
