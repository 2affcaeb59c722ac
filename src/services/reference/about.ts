import type { Passage } from './types';

export const about = (version: string): Passage[] => [
  {
    heading: `Soapstone ${version}`,
    paragraphs: ['Offsets, grade and cut length for pipefitters, welders and plumbers.'],
  },
  {
    heading: 'Privacy',
    paragraphs: [
      'Your numbers stay on this device. There is no account, no ads and no tracking. The app asks for no permissions and sends nothing.',
      'Only Copy and Print hand anything to the system, and only when you tap them. Nothing goes into cloud backup, so removing the app removes your fittings, cut lists and spools.',
    ],
  },
  {
    heading: 'Data sources',
    paragraphs: [
      'Pipe: ASME B36.10 and B36.19 dimensions. Butt-weld fittings and flanges: ASME B16.9 and B16.5. Socket-weld and forged threaded: ASME B16.11. Malleable threaded: ASME B16.3. Valves: ASME B16.10 and API 609. PVC: Charlotte Pipe. Copper: NIBCO. Grooved: Victaulic and Gruvlok. Socket gap: 46 CFR 56.30-5.',
      'The figures come from published tables that reproduce those standards: the Hydraulic Institute’s Engineering Data Library, wermac.org, suppliers’ catalogs, the fluids and spoolyard projects, and FreeCAD’s Quetzal workbench.',
      'A takeout marked “typical” can differ by maker, and thread make-up by as much as 1/8″. Check it against the fitting in your hand.',
    ],
  },
];
