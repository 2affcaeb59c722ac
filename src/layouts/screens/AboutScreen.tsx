import { Passages } from '../../components/content/Passages';
import { useDevice } from '../../contexts/DeviceContext';
import { about } from '../../services/reference';
import { Page } from '../Page';

export function AboutScreen() {
  const { appVersion } = useDevice();
  return <Page title="About" list={<Passages passages={about(appVersion)} />} />;
}
