import { PassageText } from '../../../components/content/Passages';
import { Section } from '../../../components/content/Section';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Diagram } from '../../../components/diagrams/Diagram';
import { PrintSheet } from '../../../components/sheets/PrintSheet';
import { MarksTable } from '../../../components/wraps/MarksTable';
import { useAppState } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { useCopy } from '../../../hooks/useCopy';
import { useCutMode } from '../../../hooks/useCutMode';
import { useDisplay } from '../../../hooks/useDisplay';
import { useOpen } from '../../../hooks/useOpen';
import { countOf, STATION_COUNTS } from '../../../services/calc';
import { BRANCH, MITER } from '../../../services/calculators';
import { drawWrapGuide } from '../../../services/drawing';
import { templateDocument, tilesOf } from '../../../services/print';
import { markInWords, marksOf, wrapSteps, wrapSummary } from '../../../services/solvers';
import { SPACE } from '../../../services/theme';
import { Page } from '../../Page';

const STATIONS = STATION_COUNTS.map((value, i) => ({
  value,
  text: i === 0 ? countOf(value, 'station') : String(value),
  label: countOf(value, 'station'),
  testID: `stations-${value}`,
}));

/** The tape marks for the miter or branch on the Cut tab. */
export function MarksScreen() {
  const tab = useCutMode() === 'miter' ? 'miter' : 'branch';
  const { choices, edit } = useCalculator(tab);
  const wrap = useAppState((state) => (tab === 'miter' ? MITER : BRANCH).worked(state).wrap);
  const display = useDisplay();
  const copy = useCopy();
  const printing = useOpen();
  const { stations } = choices;
  if (!wrap) return <Page title="Marks" />;

  const asText = () =>
    [
      wrap.title,
      wrapSummary(wrap, display),
      ...marksOf(wrap, stations).map((mark) => markInWords(mark, display)),
      ...wrapSteps(wrap),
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
        <Choices
          look="segments"
          label="Stations"
          choices={STATIONS}
          value={stations}
          onChange={(count) => edit({ stations: count })}
        />
      }
    >
      <Section title={wrap.title}>
        <Text variant="small" tone="muted" style={{ paddingHorizontal: SPACE.xs }}>
          {wrapSummary(wrap, display)}
        </Text>
        <Diagram height={156} draw={drawWrapGuide(wrap, stations)} />
        <MarksTable wrap={wrap} stations={stations} />
      </Section>
      <PassageText
        heading="How to lay it out"
        paragraphs={wrapSteps(wrap).map((step, i) => `${i + 1}. ${step}`)}
      />
      {printing.isOpen && (
        <PrintSheet
          oneSided
          title="Print a wrap template"
          describe={(paper) =>
            `Full size, on ${countOf(tilesOf(wrap, paper).length, 'page')}. Print at 100%, and check the scale bar with a tape.`
          }
          build={(paper) => templateDocument(wrap, stations, paper, display)}
          onClose={printing.close}
        />
      )}
    </Page>
  );
}
