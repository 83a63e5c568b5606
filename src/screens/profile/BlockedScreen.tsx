import {StyleSheet} from 'react-native';
import type {Block} from '../../../domain/account/models';
import {MembersOnly} from '../../components/page/Gates';
import {ListPage} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {FanAvatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {UserRoundX} from '../../components/ui/icons';
import {Row} from '../../components/ui/Layout';
import {Empty} from '../../components/ui/States';
import {Text} from '../../components/ui/Text';
import {useBlocks, useSafety} from '../../hooks/account/useSafety';
import {useProfile} from '../../hooks/account/useViewer';
import {space} from '../../styles/tokens';

function BlockedFan({block: {userId, blockedId}}: {block: Block}) {
  const fan = useProfile(blockedId);
  const safety = useSafety();
  return (
    <Row gap="md" style={styles.row}>
      <FanAvatar fan={fan} />
      <Text fill weight="semibold">
        {fan.handle}
      </Text>
      <Button
        kind="secondary"
        label="Unblock"
        spokenLabel={`Unblock ${fan.handle}`}
        onPress={() => safety.block(userId, blockedId, false)}
      />
    </Row>
  );
}

export function BlockedScreen() {
  const blocks = useBlocks();
  return (
    <MembersOnly reason="see who you’ve blocked">
      {() => (
        <Screen title="Blocked fans">
          <ListPage
            of={blocks}
            empty={
              <Empty
                icon={UserRoundX}
                title="You haven’t blocked anyone"
                text="Block from the menu on any post, comment or message."
              />
            }
            renderRow={block => <BlockedFan block={block} />}
          />
        </Screen>
      )}
    </MembersOnly>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.sm},
});
