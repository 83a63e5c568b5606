import type {Subject} from '../../hooks/sports/useSubjects';
import {colors} from '../../styles/tokens';
import {Avatar, Crest} from '../ui/Avatar';

export function SubjectPicture({
  subject: {targetType, name, team},
  size = 38,
}: {
  subject: Subject;
  size?: number;
}) {
  return targetType === 'player' ? (
    <Avatar name={name} color={team?.color} size={size} />
  ) : (
    <Crest
      team={team ?? {abbreviation: name, color: colors.accent, logoUrl: null}}
      size={size}
    />
  );
}
