import {COLUMN_NAMES} from '../../../domain/stats/catalogue/boxScoreStats';
import {CheckField, TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {GameField} from '../../components/forms/GameField';
import {LinePlayerField} from '../../components/moderation/LinePlayerField';
import {Row, Stack} from '../../components/ui/Layout';
import {useDeskForm} from '../../hooks/moderation/useDeskForm';

const ROWS = [
  ['minutes', 'pts'],
  ['fgm', 'fga'],
  ['tpm', 'tpa'],
  ['ftm', 'fta'],
  ['oreb', 'dreb'],
  ['ast', 'stl', 'blk'],
  ['tov', 'pf'],
] as const;

const BLANK = Object.fromEntries(ROWS.flat().map(key => [key, ''])) as Record<
  (typeof ROWS)[number][number],
  string
>;

export function StatLineFormScreen() {
  const form = useDeskForm('saveStatLine', {
    gameId: '',
    playerId: '',
    starter: false,
    counts: BLANK,
  });
  return (
    <FormScreen form={form} title="Stat line" submitLabel="Save">
      <GameField label="Game" />
      <LinePlayerField />
      {ROWS.map(keys => (
        <Row top key={keys[0]}>
          {keys.map(key => (
            <Stack fill key={key}>
              <TextField
                name={`counts.${key}`}
                label={COLUMN_NAMES[key].label}
                placeholder={key === 'minutes' ? '32:30' : '0'}
                keyboardType={
                  key === 'minutes' ? 'numbers-and-punctuation' : 'number-pad'
                }
              />
            </Stack>
          ))}
        </Row>
      ))}
      <CheckField name="starter" title="She started the game" />
    </FormScreen>
  );
}
