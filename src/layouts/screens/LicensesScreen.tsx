import { LongList } from '../../components/content/LongList';
import { Panel } from '../../components/content/Panel';
import { Text } from '../../components/content/Text';
import { LICENSES } from '../../services/reference/licenses';
import { Page } from '../Page';

export const LicensesScreen = () => (
  <Page
    title="Licenses"
    list={
      <LongList
        testID="licenses"
        items={LICENSES}
        keyOf={({ names }) => names}
        render={({ names, text }) => (
          <Panel>
            <Text role="heading" variant="label">
              {names}
            </Text>
            <Text variant="small">{text}</Text>
          </Panel>
        )}
      />
    }
  />
);
