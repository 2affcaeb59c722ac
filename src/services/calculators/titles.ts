import type { CalculatorName } from '../records';

export const TITLE: Record<CalculatorName, string> = {
  rolling: 'Rolling',
  simple: 'Simple',
  rack: 'Rack',
  jump: 'Jump-over',
  grade: 'Grade',
  cut: 'Cut length',
  elbow: 'Elbow',
  miter: 'Miter',
  branch: 'Branch',
  tape: 'Tape math',
};
