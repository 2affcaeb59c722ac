import { Message } from '../../../components/content/Message';
import { Passages } from '../../../components/content/Passages';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { PrintSpoolButton } from '../../../components/spool/PrintSpoolButton';
import { useAppState } from '../../../contexts/StoreContext';
import { useCopy } from '../../../hooks/useCopy';
import { reportAsText } from '../../../services/spool';
import { spoolReport } from '../../../services/store';
import { Page } from '../../Page';

export function MaterialsScreen() {
  const report = useAppState(spoolReport);
  const copy = useCopy();
  return (
    <Page
      title="Materials"
      actions={
        <>
          <Button
            silent
            testID="copy-spool"
            kind="quiet"
            label="Copy"
            onPress={() => copy(reportAsText(report), 'the spool')}
          />
          <PrintSpoolButton />
        </>
      }
      list={
        <Passages
          passages={[{ heading: report.title, paragraphs: [report.summary] }, ...report.sections]}
        />
      }
      controls={
        report.warning ? (
          <Row>
            <Message reason={report.warning} />
          </Row>
        ) : null
      }
    />
  );
}
