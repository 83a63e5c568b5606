import {useNavigation} from '@react-navigation/native';
import {differenceInYears} from 'date-fns/differenceInYears';
import {dayStart} from '../../../domain/sports/days';
import type {Player, Team} from '../../../domain/sports/models';
import {dotted} from '../../../domain/text';
import {FollowButton} from '../follows/FollowButton';
import {Avatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text, Title} from '../ui/Text';

function feetAndInches(centimetres: number) {
  const inches = Math.round(centimetres / 2.54);
  return `${Math.floor(inches / 12)}′${inches % 12}″`;
}

interface PlayerHeaderProps {
  player: Player;
  team: Team | null | undefined;
  onCompare?(): void;
}

export function PlayerHeader({player, team, onCompare}: PlayerHeaderProps) {
  const navigation = useNavigation();
  const {jersey, position, heightCm, birthDate, college} = player;
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Avatar
          name={player.name}
          uri={player.photoUrl}
          color={team?.color}
          size={68}
        />
        <Stack fill>
          <Title lines={2}>{player.name}</Title>
          <Tap
            onPress={() =>
              navigation.navigate('Team', {teamId: player.teamId})
            }>
            <Text tone="body">
              {dotted(team?.name, jersey && `#${jersey}`, position)}
            </Text>
            <Caption>
              {dotted(
                heightCm && feetAndInches(heightCm),
                birthDate &&
                  `Age ${differenceInYears(Date.now(), dayStart(birthDate))}`,
                college,
              )}
            </Caption>
          </Tap>
        </Stack>
      </Row>
      <Row>
        <FollowButton targetType="player" targetId={player.id} />
        {onCompare && (
          <Button fill kind="secondary" label="Compare" onPress={onCompare} />
        )}
      </Row>
    </Stack>
  );
}
