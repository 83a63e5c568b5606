import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Profile} from '../../../domain/account/models';
import {TEAM_TBD} from '../../../domain/sports/labels';
import type {TeamBadge} from '../../../domain/sports/models';
import {initials} from '../../../domain/text';
import {paletteOf} from '../../styles/teamColors';
import {Picture} from './Picture';
import {Text} from './Text';

const Monogram = ({letters, size}: {letters: string; size: number}) => (
  <Text
    weight="bold"
    allowFontScaling={false}
    style={{fontSize: size, lineHeight: size * 1.25}}>
    {letters}
  </Text>
);

interface AvatarProps {
  name: string;
  uri?: string | null;
  color?: string | null;
  size?: number;
}

export const Avatar = memo(function RoundPortrait({
  name,
  uri,
  color,
  size = 38,
}: AvatarProps) {
  const {deep, wash} = paletteOf(color);
  return (
    <Picture
      uri={uri}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: deep,
        // Shades like a gradient, at a fraction of the cost in a long list.
        boxShadow: `inset ${-size / 4}px ${-size / 4}px ${size * 0.6}px ${wash}`,
      }}>
      <Monogram letters={initials(name)} size={size * 0.35} />
    </Picture>
  );
});

export const FanAvatar = ({
  fan,
  size,
}: {
  fan: Pick<Profile, 'handle' | 'avatarUrl' | 'team'> | null;
  size?: number;
}) => (
  <Avatar
    name={fan?.handle ?? ''}
    uri={fan?.avatarUrl}
    color={fan?.team?.color}
    size={size}
  />
);

interface CrestProps {
  team: Pick<TeamBadge, 'abbreviation' | 'color' | 'logoUrl'> | null;
  size?: number;
}

export const Crest = memo(function TeamCrest({team, size = 28}: CrestProps) {
  const {bright, wash} = paletteOf(team?.color);
  const letters = team?.abbreviation ?? TEAM_TBD;
  return (
    <Picture
      uri={team?.logoUrl}
      fit="contain"
      style={[
        styles.crest,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          borderColor: bright,
          backgroundColor: wash,
        },
      ]}>
      <Monogram
        letters={letters}
        size={(size * 0.95) / Math.max(3, letters.length)}
      />
    </Picture>
  );
});

const styles = StyleSheet.create({
  crest: {borderWidth: 1.5},
});
