import { Passages } from '../../components/content/Passages';
import { RowButton } from '../../components/controls/RowButton';
import { useDevice } from '../../contexts/DeviceContext';
import { about } from '../../services/reference';
import { useOpenPage } from '../navigation/routes';
import { Page } from '../Page';

export function AboutScreen() {
  const { appVersion } = useDevice();
  const openPage = useOpenPage();
  return (
    <Page
      title="About"
      list={<Passages passages={about(appVersion)} />}
      controls={
        <RowButton
          testID="open-licenses"
          icon="forward"
          title="Licenses"
          onPress={() => openPage('licenses')}
        />
      }
    />
  );
}
