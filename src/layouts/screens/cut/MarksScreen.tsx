import { useState } from 'react';

import { PassageText } from '../../../components/content/Passages';
import { Section } from '../../../components/content/Section';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Choices, TitledChoices } from '../../../components/controls/Choices';
import { Diagram } from '../../../components/diagrams/Diagram';
import { PrintSheet } from '../../../components/sheets/PrintSheet';
import { MarksTable } from '../../../components/wraps/MarksTable';
import { useAppState } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { useCopy } from '../../../hooks/useCopy';
import { useDisplay } from '../../../hooks/useDisplay';
import { useOpen } from '../../../hooks/useOpen';
import { countOf, STATION_COUNTS } from '../../../services/calc';
import { BRANCH, MITER } from '../../../services/calculators';
import { drawHoleGuide, drawWrapGuide } from '../../../services/drawing';
import { templateDocument, tilesOf } from '../../../services/print';
import { holeWrap, listedMarks, markInWords } from '../../../services/solvers';
import { modeOf } from '../../../services/store';
import { SPACE } from '../../../services/theme';
import { Page } from '../../Page';

const STATIONS = STATION_COUNTS.map((value) => ({
  value,
  text: String(value),
  label: countOf(value, 'station'),
  testID: `stations-${value}`,
}));

const PARTS = [
  { value: false, text: 'The branch', testID: 'marks-branch' },
  { value: true, text: 'The header’s hole', testID: 'marks-hole' },
];

/** The tape marks for the miter or branch on the Cut tab. */
export function MarksScreen() {
  const tab = useAppState((state) => (modeOf(state, 'cut') === 'miter' ? 'miter' : 'branch'));
  const { choices, edit } = useCalculator(tab, 'stations');
  const end = useAppState((state) => (tab === 'miter' ? MITER : BRANCH).worked(state).wrap);
  const branch = useAppState((state) => (tab === 'branch' ? BRANCH.worked(state).job : null));
  const [ofHole, setOfHole] = useState(false);
  const display = useDisplay();
  const wrap = ofHole && branch ? holeWrap(branch, display) : end;
  const copy = useCopy();
  const printing = useOpen();
  const { stations } = choices;
  if (!wrap) return <Page title="Marks" />;

  const asText = () =>
    [
      wrap.title,
      ...wrap.facts,
      ...listedMarks(wrap, stations).map((mark) => markInWords(mark, display)),
      ...wrap.steps,
    ].join('\n');
  return (
    <Page
      title="Marks"
      actions={
        <>
          <Button
            silent
            testID="copy-marks"
            kind="quiet"
            label="Copy"
            onPress={() => copy(asText(), 'the marks')}
          />
          <Button
            testID="print"
            kind="quiet"
            text="Print 1:1"
            label="Print 1:1 template"
            onPress={printing.open}
          />
        </>
      }
      controls={
        <>
          {branch && (
            <Choices
              look="segments"
              label="What to mark"
              choices={PARTS}
              value={ofHole}
              onChange={setOfHole}
            />
          )}
          <TitledChoices
            look="segments"
            label="Stations"
            choices={STATIONS}
            value={stations}
            onChange={(count) => edit({ stations: count })}
          />
        </>
      }
    >
      <Section title={wrap.title}>
        <Text variant="small" style={{ paddingHorizontal: SPACE.xs }}>
          {wrap.facts.join('\n')}
        </Text>
        <Diagram
          height={156}
          draw={(wrap.around ? drawHoleGuide : drawWrapGuide)(wrap, stations)}
        />
        <MarksTable wrap={wrap} stations={stations} />
      </Section>
      <PassageText
        heading="How to lay it out"
        paragraphs={wrap.steps.map((step, i) => `${i + 1}. ${step}`)}
      />
      {printing.isOpen && (
        <PrintSheet
          oneSided
          title="Print a wrap template"
          describe={(paper) =>
            `Full size, on ${countOf(tilesOf(wrap, paper).tiles.length, 'page')}. Print at 100%, and check the scale bar with a tape.`
          }
          build={(paper) => templateDocument(wrap, stations, paper)}
          onClose={printing.close}
        />
      )}
    </Page>
  );
}
