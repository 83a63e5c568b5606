import type {ReactNode} from 'react';
import {colors} from '../../styles/tokens';
import {Check} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {ListRow} from '../ui/ListRow';
import {SearchList} from '../ui/SearchList';
import {closeAnd, showSheet} from './sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export const choicesOf = <Value extends string>(
  labels: Record<Value, string>,
) =>
  Object.entries(labels).map(([value, label]) => ({
    value,
    label,
  })) as Choice<Value>[];

interface Picking<Value> {
  choices: readonly Choice<Value>[];
  value?: Value;
  onPick(value: Value): void;
}

const SEARCHABLE_FROM = 10;
const textOf = ({label, detail = ''}: Choice<unknown>) => `${label} ${detail}`;

function ChoiceRow<Value>({
  choice,
  value,
  onPick,
}: Picking<Value> & {choice: Choice<Value>}) {
  return (
    <ListRow
      role="radio"
      aria-checked={choice.value === value}
      title={choice.label}
      detail={choice.detail}
      leading={choice.leading}
      trailing={
        choice.value === value && <Check size={18} color={colors.accent} />
      }
      onPress={closeAnd(() => onPick(choice.value))}
    />
  );
}

export function PickerList<Value>(picking: Picking<Value>) {
  return (
    <SearchList
      label="Search"
      items={picking.choices}
      textOf={textOf}
      renderRow={choice => <ChoiceRow {...picking} choice={choice} />}
    />
  );
}

export function showPicker<Value>({
  title,
  ...picking
}: Picking<Value> & {title: string}) {
  const tall = picking.choices.length >= SEARCHABLE_FROM;
  const body = tall ? (
    <PickerList {...picking} />
  ) : (
    <Stack>
      {picking.choices.map((choice, index) => (
        <ChoiceRow key={index} {...picking} choice={choice} />
      ))}
    </Stack>
  );
  showSheet({title, tall, body});
}
