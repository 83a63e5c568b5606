import {MAX_CHARACTERS} from '../../../domain/limits';
import {ChoiceField, LinkField, TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {GameField} from '../../components/forms/GameField';
import {choicesOf} from '../../components/sheets/Picker';
import {useDeskForm} from '../../hooks/moderation/useDeskForm';

export function BroadcastFormScreen() {
  const form = useDeskForm('saveBroadcast', {
    gameId: '',
    name: '',
    kind: 'tv',
    url: '',
  });
  return (
    <FormScreen form={form} title="Where to watch" submitLabel="Save">
      <GameField label="Game" />
      <TextField name="name" label="Broadcaster" most={MAX_CHARACTERS.name} />
      <ChoiceField
        name="kind"
        label="Kind"
        choices={choicesOf({tv: 'TV', stream: 'Stream', radio: 'Radio'})}
      />
      <LinkField
        name="url"
        label="Link (optional)"
        placeholder="watch.example.com"
      />
    </FormScreen>
  );
}
