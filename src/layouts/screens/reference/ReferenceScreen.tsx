import { Section } from '../../../components/content/Section';
import { RowButton } from '../../../components/controls/RowButton';
import { MyFittingsPages } from '../../../components/fittings/MyFittingsPages';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpen } from '../../../hooks/useOpen';
import { ARTICLES, type ArticleName } from '../../../services/reference';
import { useOpenPage } from '../../navigation/routes';
import { Page } from '../../Page';
import { JobIndex } from './JobIndex';

export function ReferenceScreen() {
  const openPage = useOpenPage();
  const myFittings = useOpen();
  const entry = (id: string, title: string, detail: string, onPress: () => void) => (
    <RowButton
      testID={`reference-${id}`}
      look="item"
      icon="forward"
      title={title}
      detail={detail}
      onPress={onPress}
    />
  );
  const article = (name: ArticleName) =>
    entry(name, ARTICLES[name].title, ARTICLES[name].summary, () => openPage({ article: name }));

  return (
    <Page inTabs title="Reference">
      <JobIndex />
      {entry('tape', 'Tape math', 'Add, subtract and split lengths', () => openPage('tapeMath'))}
      <Section minor title="Fittings">
        {entry('size', 'One page a size', 'Diameters, weight, studs, wrench and takeouts', () =>
          openPage('size'),
        )}
        {article('takeout')}
        {article('rules')}
        {entry('tables', 'Takeout tables', 'Every fitting and valve, by size', () =>
          openPage('takeoutTables'),
        )}
        {entry('fittings', 'My fittings', 'The ones you measured yourself', myFittings.open)}
      </Section>
      <Section minor title="Pipe and layout">
        {article('pipe')}
        {article('multipliers')}
        {article('slope')}
        {entry('sixteenths', 'Sixteenths', 'Any decimal as a tape reading', () =>
          openPage('sixteenths'),
        )}
      </Section>
      {myFittings.isOpen && (
        <Sheet label="My fittings" onClose={myFittings.close}>
          <MyFittingsPages onBack={myFittings.close} />
        </Sheet>
      )}
    </Page>
  );
}
