import type {FollowTarget} from '../../../domain/account/models';
import {useFollowToggle} from '../../hooks/account/useFollows';
import {Button} from '../ui/Button';
import {Check} from '../ui/icons';

export function FollowButton(target: FollowTarget) {
  const {isFollowing, toggle} = useFollowToggle(target);
  return isFollowing ? (
    <Button
      fill
      kind="secondary"
      icon={Check}
      label="Following"
      onPress={toggle}
    />
  ) : (
    <Button fill label="Follow" onPress={toggle} />
  );
}
