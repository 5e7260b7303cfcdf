import { expect, test } from 'vitest';
import { loadEngine } from './engine';

const createInput = (width, channelCount = 3) => ({
  planes: new Float32Array(channelCount * 48 * width),
  shape: [1, channelCount, 48, width],
});

test('concurrent runs each get their own output', async () => {
  const { runRecognition } = await loadEngine();
  const outputs = await Promise.all(
    [800, 96, 160, 104, 320].map((width) => runRecognition(createInput(width))),
  );
  expect(outputs.map((slices) => slices.length)).toEqual([100, 12, 20, 13, 40]);
});

test('a worker that fails is replaced', async () => {
  const { runRecognition } = await loadEngine();
  await expect(runRecognition(createInput(96, 1))).rejects.toThrow();
  await expect(runRecognition(createInput(96, 1))).rejects.toThrow();

  expect(await runRecognition(createInput(96))).toHaveLength(12);
});
