import type { ReactElement, ReactNode } from 'react';

import type { Invalid } from '../../services/calc';
import type { Unread } from '../../services/paste';
import type { Fact } from '../../services/reference';
import { Facts } from '../content/Facts';
import { LongList } from '../content/LongList';
import { Message } from '../content/Message';
import { Panel } from '../content/Panel';
import { SectionTitle } from '../content/Section';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { SheetPage } from './SheetPage';

/** Rows of the preview that are mounted together. */
const BATCH = 10;

interface Props {
  title: string;
  /** What was read, under the headings that it would go under. */
  sections: [heading: string, facts: Fact[]][];
  unread: Unread[];
  /** Why none of it can be added. */
  refusal?: Invalid;
  action: string;
  onConfirm(): void;
  onCancel(): void;
  /** Another way to add it. */
  also?: ReactNode;
}

/** Shows what pasted text was read as, and each line that was not, before anything is added. */
export function PastePreview({
  title,
  sections,
  unread,
  refusal,
  action,
  onConfirm,
  onCancel,
  also,
}: Props) {
  const rows = [
    ...unread.map(({ line, text, reason }) => (
      <Panel key={line} testID="unread">
        <Text variant="label" tone="error">{`Line ${line} was not read: ${text}`}</Text>
        <Text variant="small">{reason}</Text>
      </Panel>
    )),
    ...sections.flatMap(([heading, facts]) => [
      <SectionTitle key={heading} title={heading} />,
      ...Array.from({ length: Math.ceil(facts.length / BATCH) }, (_, i) => (
        <Facts
          key={`${heading} ${i}`}
          title={heading}
          facts={facts.slice(i * BATCH, (i + 1) * BATCH)}
        />
      )),
    ]),
  ];
  const canAdd = !refusal && sections.length > 0;
  return (
    <SheetPage
      title={title}
      actions={canAdd && <Button testID="cancel" label="Cancel" onPress={onCancel} />}
      list={
        refusal ? (
          <Message {...refusal} />
        ) : (
          <LongList<ReactElement>
            testID="paste-preview"
            items={rows}
            keyOf={(row) => String(row.key)}
            render={(row) => row}
          />
        )
      }
      buttons={
        canAdd ? (
          <>
            {also}
            <Button grow testID="confirm" kind="primary" label={action} onPress={onConfirm} />
          </>
        ) : (
          <Button grow testID="cancel" label="Back" onPress={onCancel} />
        )
      }
    />
  );
}
