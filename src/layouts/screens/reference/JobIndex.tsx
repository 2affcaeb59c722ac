import { StyleSheet } from 'react-native';

import { Section } from '../../../components/content/Section';
import { Text } from '../../../components/content/Text';
import { CONTROL_SCALE } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { Thumbnail, Thumbnails } from '../../../components/diagrams/Thumbnail';
import { useMetrics } from '../../../contexts/MetricsContext';
import { themed } from '../../../contexts/ThemeContext';
import { drawJobIcon, type JobIcon } from '../../../services/drawing';
import { RADIUS, SPACE } from '../../../services/theme';
import { useOpenJob, useOpenPage } from '../../navigation/routes';

const JOBS: Record<JobIcon, string> = {
  rolling: 'Rolling offset',
  single: 'Simple offset',
  rack: 'Rack of lines',
  jump: 'Jump-over',
  grade: 'Grade and hangers',
  length: 'Cut length',
  spool: 'Spool and iso',
  elbow: 'Cut-down elbow',
  miter: 'Miter',
  branch: 'Branch or saddle',
  cutList: 'Cut list and sticks',
};

const FRAME = { width: 84, height: 46 };

function Tile({ job, width }: { job: JobIcon; width: number }) {
  const styles = useStyles();
  const [openJob, openPage] = [useOpenJob(), useOpenPage()];
  return (
    <Touchable
      testID={`job-${job}`}
      label={JOBS[job]}
      onPress={() => (job === 'cutList' ? openPage(job) : openJob(job))}
      style={[styles.tile, { width }]}
    >
      <Thumbnail draw={drawJobIcon(job)} frame={FRAME} />
      <Text center variant="tag" maxScale={CONTROL_SCALE}>
        {JOBS[job]}
      </Text>
    </Touchable>
  );
}

/** Every calculator and mode, by its picture. */
export function JobIndex() {
  const { columnWidth, gap } = useMetrics();
  const columns = columnWidth > 480 ? 4 : 3;
  return (
    <Section title="What are you laying out?">
      <Row wrap>
        <Thumbnails>
          {(Object.keys(JOBS) as JobIcon[]).map((job) => (
            <Tile key={job} job={job} width={Math.floor((columnWidth + gap) / columns - gap)} />
          ))}
        </Thumbnails>
      </Row>
    </Section>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: SPACE.xs,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  }),
);
