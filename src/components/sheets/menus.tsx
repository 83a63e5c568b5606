import {Button} from '../ui/Button';
import {Trash2} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {ListRow, type ListRowProps} from '../ui/ListRow';
import {Text} from '../ui/Text';
import {closeAnd, closeSheet, showSheet} from './sheet';

export type MenuItem = Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'tone' | 'onPress'
>;

export function showMenu(
  title: string,
  items: readonly (MenuItem | false | null | undefined | '')[],
) {
  const rows = items.map(item =>
    item ? (
      <ListRow key={item.title} {...item} onPress={closeAnd(item.onPress)} />
    ) : null,
  );
  showSheet({title, body: <Stack>{rows}</Stack>});
}

export const deleteItem = (
  what: string,
  text: string,
  onConfirm: () => void,
): MenuItem => ({
  title: 'Delete',
  icon: Trash2,
  tone: 'danger',
  onPress: () =>
    askFirst({
      title: `Delete this ${what}?`,
      text,
      confirmLabel: 'Delete',
      onConfirm,
    }),
});

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  kind?: 'primary' | 'danger';
  onConfirm(): void;
}

export function askFirst({
  title,
  text,
  confirmLabel,
  kind = 'danger',
  onConfirm,
}: Question) {
  showSheet({
    title,
    body: (
      <>
        <Text tone="body">{text}</Text>
        <Row>
          <Button fill kind="secondary" label="Cancel" onPress={closeSheet} />
          <Button
            fill
            kind={kind}
            label={confirmLabel}
            onPress={closeAnd(onConfirm)}
          />
        </Row>
      </>
    ),
  });
}
