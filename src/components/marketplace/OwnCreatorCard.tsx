import {useNavigation} from '@react-navigation/native';
import {useSignInGate} from '../../hooks/account/useSignInGate';
import {useUid} from '../../hooks/account/useViewer';
import {useRead} from '../../hooks/app/useRead';
import {creatorRead} from '../../services/marketplace/creators';
import {colors} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Sparkles} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Caption, Text} from '../ui/Text';

const STAGES = {
  none: {
    title: 'Make something for fans?',
    text: 'List it here. Links go to your own store.',
    button: 'Apply',
  },
  pending: {
    title: 'Your application is in review',
    text: 'You’ll be listed once a moderator approves it.',
    button: 'Edit',
  },
  rejected: {
    title: 'Your application wasn’t approved',
    text: '',
    button: 'Try again',
  },
  approved: {
    title: 'You’re in the marketplace',
    text: 'Add and edit your offerings on your page.',
    button: 'Your page',
  },
};

/** The way to apply, and afterwards how her application stands. */
export function OwnCreatorCard() {
  const navigation = useNavigation();
  const uid = useUid();
  const creator = useRead(uid && creatorRead(uid), {live: true}).data;
  const apply = useSignInGate('apply', 'apply', () =>
    navigation.navigate('CreatorApplication'),
  );
  const {title, text, button} = STAGES[creator?.status ?? 'none'];
  return (
    <Card>
      <Row gap="md">
        <Sparkles size={24} color={colors.accent} strokeWidth={1.6} />
        <Stack fill>
          <Text weight="semibold">{title}</Text>
          <Caption>{creator?.refusalReason ?? text}</Caption>
        </Stack>
        <Button
          label={button}
          onPress={
            creator?.status === 'approved'
              ? () => navigation.navigate('Creator', {creatorId: creator.id})
              : apply
          }
        />
      </Row>
    </Card>
  );
}
