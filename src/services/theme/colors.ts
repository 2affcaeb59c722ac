const light = {
  background: '#F3F2EE',
  surface: '#FFFFFF',
  key: '#E1E0DA',
  tray: '#CDCCC4',
  digit: '#FFFFFF',
  fraction: '#F3F2EE',
  command: '#E1E0DA',
  operator: '#48515A',
  onOperator: '#FFFFFF',
  ink: '#14181C',
  muted: '#48515A',
  outline: '#7C848C',
  focus: '#14181C',
  offset: '#00565E',
  travel: '#8A3200',
  run: '#3A3EA6',
  cut: '#FFCB26',
  cutPale: '#FFE493',
  onCut: '#14181C',
  error: '#A01414',
  danger: '#A01414',
  onDanger: '#FFFFFF',
  scrim: '#0E111499',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0E1114',
  surface: '#1C2228',
  key: '#2E363E',
  tray: '#1C2228',
  digit: '#46515C',
  fraction: '#37414A',
  command: '#2B333B',
  operator: '#35587A',
  ink: '#F2F4F5',
  muted: '#AEB7C0',
  outline: '#66707A',
  focus: '#FFCB26',
  offset: '#5FD9E3',
  travel: '#FFAA66',
  run: '#B3B8FF',
  error: '#FF9C94',
  scrim: '#000000B3',
};

export const COLORS = { light, dark };
export type Scheme = keyof typeof COLORS;
