import {StyleSheet} from 'react-native';
import {marketplaceApi} from '../../../domain/api/marketplace';
import {MAX_CHARACTERS} from '../../../domain/limits';
import type {Creator} from '../../../domain/marketplace/models';
import {useProfile} from '../../hooks/account/useViewer';
import {useForm} from '../../hooks/app/useForm';
import {openOutside} from '../../hooks/app/useLinks';
import {useRead} from '../../hooks/app/useRead';
import {useCallServer} from '../../hooks/app/useServices';
import {useModeration} from '../../hooks/moderation/useModeration';
import {refresh} from '../../services/data/cache';
import {applicationsRead} from '../../services/marketplace/creators';
import {space} from '../../styles/tokens';
import {timeAgo} from '../../utils/dates';
import {TextField} from '../forms/Field';
import {SheetForm} from '../forms/FormScreen';
import {CATEGORY_LOOKS} from '../marketplace/categories';
import {ListPage} from '../page/Page';
import {closeSheet, showSheet} from '../sheets/sheet';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Store} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Empty} from '../ui/States';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

function DeclineForm({creatorId}: {creatorId: string}) {
  const call = useCallServer();
  const form = useForm({
    initialValues: {creatorId, reason: ''},
    schema: marketplaceApi.reject.input,
    async submit(decision) {
      await call('marketplace', 'reject', decision);
      refresh('creators');
      closeSheet();
    },
  });
  return (
    <SheetForm form={form} submitLabel="Send the decision">
      <TextField
        name="reason"
        label="Reason, which the creator will see"
        multiline
        most={MAX_CHARACTERS.reason}
      />
    </SheetForm>
  );
}

export const declineCreator = (creator: Creator) =>
  showSheet({
    title: `Turn down ${creator.displayName}`,
    body: <DeclineForm creatorId={creator.id} />,
  });

function ApplicationCard({creator}: {creator: Creator}) {
  const moderation = useModeration();
  const {handle} = useProfile(creator.userId);
  return (
    <Stack role="article" style={styles.application}>
      <Card title={creator.displayName} note={timeAgo(creator.appliedAt)}>
        <Caption>{`${CATEGORY_LOOKS[creator.category].label} · from ${handle}`}</Caption>
        <Text tone="body">{creator.bio}</Text>
        <Tap role="link" onPress={() => openOutside(creator.link)}>
          <Text tone="link">{creator.link}</Text>
        </Tap>
        <Row>
          <Button
            fill
            label="Approve"
            onPress={() => moderation.approve(creator.id, creator.appliedAt)}
          />
          <Button
            fill
            kind="secondary"
            label="Decline"
            onPress={() => declineCreator(creator)}
          />
        </Row>
      </Card>
    </Stack>
  );
}

export const Applications = () => (
  <ListPage
    of={useRead(applicationsRead, {live: true})}
    empty={
      <Empty
        icon={Store}
        title="No applications waiting"
        text="New ones show here as they come in."
      />
    }
    renderRow={creator => <ApplicationCard creator={creator} />}
  />
);

const styles = StyleSheet.create({
  application: {marginVertical: space.xs},
});
