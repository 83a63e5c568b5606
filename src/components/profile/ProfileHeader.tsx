import {format} from 'date-fns/format';
import {upperFirst} from 'es-toolkit';
import type {User} from '../../../domain/account/models';
import {imageProblem} from '../../../domain/community/images';
import {dotted} from '../../../domain/text';
import {showToast, tryWrite} from '../../hooks/app/toast';
import {useCallServer, useServices} from '../../hooks/app/useServices';
import {userRead} from '../../services/account/fans';
import {saveWithImages, type FormImage} from '../../services/community/uploads';
import {showMenu} from '../sheets/menus';
import {onceClosed} from '../sheets/sheet';
import {FanAvatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {ImagePlus, Trash2} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Text, Title} from '../ui/Text';

export function ProfileHeader({user}: {user: User}) {
  const {db, device, media} = useServices();
  const call = useCallServer();
  const save = (images: FormImage[]) =>
    tryWrite(() =>
      saveWithImages(
        media,
        images,
        ([avatarUrl = null]) => call('account', 'setAvatar', {avatarUrl}),
        async () => [(await userRead(user.id).fetch(db))?.avatarUrl],
      ),
    );

  async function pick() {
    const [image] = await device.pickImages(1);
    const problem = image && imageProblem(image);
    if (problem) {
      showToast(problem);
    } else if (image) {
      await save([image]);
    }
  }
  const choose = () =>
    pick().catch(() => showToast('Your photos couldn’t be opened.'));
  const change = () =>
    showMenu('Your photo', [
      {title: 'Choose another', icon: ImagePlus, onPress: onceClosed(choose)},
      {
        title: 'Remove it',
        icon: Trash2,
        tone: 'danger',
        onPress: () => save([]),
      },
    ]);

  return (
    <Stack centered gap="xs">
      <FanAvatar fan={user} size={88} />
      <Title>{user.handle}</Title>
      <Text tone="body">
        {dotted(
          user.team?.abbreviation,
          upperFirst(user.role),
          `Joined ${format(user.createdAt, 'MMM yyyy')}`,
        )}
      </Text>
      {media && (
        <Button
          kind="plain"
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          onPress={user.avatarUrl ? change : choose}
        />
      )}
    </Stack>
  );
}
