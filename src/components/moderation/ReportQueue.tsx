import {rollups} from 'd3-array';
import {upperFirst} from 'es-toolkit';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {
  casesOf,
  targetField,
  type Case,
} from '../../../domain/moderation/models';
import {countOf, dotted} from '../../../domain/text';
import {useProfile} from '../../hooks/account/useViewer';
import {useDerived, useRead} from '../../hooks/app/useRead';
import {useModeration} from '../../hooks/moderation/useModeration';
import {reportsRead} from '../../services/moderation/queue';
import {colors, radius, space} from '../../styles/tokens';
import {timeAgo} from '../../utils/dates';
import {ListPage} from '../page/Page';
import {showMenu} from '../sheets/menus';
import {choicesOf} from '../sheets/Picker';
import {Button, IconButton} from '../ui/Button';
import {Card} from '../ui/Card';
import {ChipChoices} from '../ui/Chip';
import {Ellipsis, ShieldCheck, Undo2} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Empty} from '../ui/States';
import {Caption, Text} from '../ui/Text';
import {useSanctions} from './useSafetyMenu';

const STATUSES = {open: 'Waiting', actioned: 'Hidden'};

function CaseCard({reports, latest}: Omit<Case, 'key'>) {
  const moderation = useModeration();
  const sanctionsFor = useSanctions();
  const {authorId, text, imageUrls} = latest.copy;
  const {handle} = useProfile(authorId);
  const target = targetField.parse(latest);
  const reasons = rollups(
    reports,
    same => same.length,
    report => report.reason,
  ).map(([reason, count]) => (count > 1 ? `${reason} ×${count}` : reason));
  const aboutAuthor = (id: string) =>
    showMenu(handle, [
      ...sanctionsFor({id, handle}),
      {
        title: 'Lift any mute or ban',
        icon: Undo2,
        onPress: () => moderation.reinstate(id),
      },
    ]);

  return (
    <Stack role="article" style={styles.case}>
      <Card
        title={`${upperFirst(target.targetType)} by ${handle}`}
        note={timeAgo(latest.createdAt)}>
        <Caption tone="warning">
          {dotted(countOf(reports.length, 'report'), ...reasons)}
        </Caption>
        <Stack gap="sm" style={styles.copy}>
          <Text tone="body">{text || 'No text'}</Text>
          {imageUrls.map((uri, index) => (
            <Image
              key={uri}
              aria-label={`Reported photo ${index + 1}`}
              source={{uri}}
              resizeMode="contain"
              style={styles.photo}
            />
          ))}
        </Stack>
        <Row>
          {latest.status === 'open' && (
            <Button fill label="Hide" onPress={() => moderation.hide(target)} />
          )}
          <Button
            fill
            kind="secondary"
            label={latest.status === 'open' ? 'Dismiss' : 'Restore'}
            onPress={() => moderation.dismiss(target)}
          />
          {authorId && (
            <IconButton
              icon={Ellipsis}
              label={`Mute or ban ${handle}`}
              onPress={() => aboutAuthor(authorId)}
            />
          )}
        </Row>
      </Card>
    </Stack>
  );
}

export function ReportQueue() {
  const [status, setStatus] = useState<keyof typeof STATUSES>('open');
  return (
    <ListPage
      of={useDerived(useRead(reportsRead(status), {live: true}), casesOf)}
      header={
        <Row>
          <ChipChoices
            choices={choicesOf(STATUSES)}
            value={status}
            onChange={setStatus}
          />
        </Row>
      }
      empty={
        <Empty
          icon={ShieldCheck}
          title={status === 'open' ? 'All clear' : 'Nothing is hidden'}
          text="Reports show here as they come in."
        />
      }
      keyExtractor={({key}) => key}
      renderRow={({reports, latest}) => (
        <CaseCard reports={reports} latest={latest} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  case: {marginBottom: space.sm},
  copy: {
    padding: space.md,
    borderRadius: radius.tag,
    backgroundColor: colors.raised,
  },
  photo: {height: 160},
});
