import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {formatWinShare, type TableLine} from '../../../domain/sports/standings';
import {formatValue, NO_VALUE} from '../../../domain/stats/stat';
import {useIsCramped} from '../../hooks/app/useIsCramped';
import {colors, space, type Tone} from '../../styles/tokens';
import {Crest} from '../ui/Avatar';
import {Row} from '../ui/Layout';
import {FollowedMark} from '../ui/ListRow';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

interface Figure {
  title: string;
  width: number;
  text(line: TableLine): string | number;
  tone?(line: TableLine): Tone;
}

const FIGURES: Figure[] = [
  {title: 'W', width: 22, text: line => line.wins},
  {title: 'L', width: 22, text: line => line.losses},
  {title: 'PCT', width: 42, text: formatWinShare, tone: () => 'primary'},
  {
    title: 'GB',
    width: 36,
    text: line =>
      line.gamesBehind ? formatValue('tenths', line.gamesBehind) : NO_VALUE,
  },
  {
    title: 'STRK',
    width: 36,
    text: line => line.streak || NO_VALUE,
    tone: line => (line.streak.startsWith('L') ? 'danger' : 'live'),
  },
];

// The columns are as wide as their numbers, so these grow less than other text.
const fixed = (width: number) =>
  ({
    align: 'right',
    maxFontSizeMultiplier: 1.1,
    style: {minWidth: width},
  }) as const;

export const StandingsHeadings = () => (
  <Row gap="xs" aria-hidden>
    <Caption fill>Team</Caption>
    {FIGURES.map(({title, width}) => (
      <Caption key={title} {...fixed(width)}>
        {title}
      </Caption>
    ))}
  </Row>
);

interface StandingRowProps {
  line: TableLine;
  season: string;
  followed: boolean;
  /** The first team outside the playoff places. */
  belowTheLine: boolean;
}

export function StandingRow({
  line,
  season,
  followed,
  belowTheLine,
}: StandingRowProps) {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const {team, place} = line;
  return (
    <Tap
      row
      label={`${place}. ${team.name}, ${FIGURES.map(({title, text}) => `${title} ${text(line)}`).join(', ')}`}
      onPress={() => navigation.navigate('Team', {teamId: team.id, season})}
      style={[styles.row, belowTheLine && styles.playoffLine]}>
      <Caption tabular maxFontSizeMultiplier={1.1} style={styles.place}>
        {place}
      </Caption>
      {!isCramped && <Crest team={team} size={26} />}
      <Row fill gap="xs" style={!isCramped && styles.name}>
        <Text size={isCramped ? 'caption' : 'body'} weight="semibold" lines={2}>
          {team.shortName}
        </Text>
        {followed && <FollowedMark />}
      </Row>
      {FIGURES.map(({title, width, text, tone}) => (
        <Text
          key={title}
          tabular
          tone={tone?.(line) ?? 'body'}
          {...fixed(width)}>
          {text(line)}
        </Text>
      ))}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs, borderTopWidth: 1, borderColor: colors.raised},
  playoffLine: {borderTopWidth: 2, borderColor: colors.faint},
  place: {minWidth: 16},
  name: {paddingLeft: space.xs},
});
