import {format} from 'date-fns/format';
import {upperFirst} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {POST_TYPES, type EventPost} from '../../../domain/community/models';
import {dotted} from '../../../domain/text';
import {useAnswer} from '../../hooks/community/useAnswer';
import {useWhereabouts} from '../../hooks/community/useWhereabouts';
import {colors, radius, space} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Check} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

export function EventCard({
  event,
  onOpen,
}: {
  event: EventPost;
  onOpen?(): void;
}) {
  const {distanceTo} = useWhereabouts();
  const rsvp = useAnswer('rsvps', event);
  const interested = rsvp.countOf('interested');
  const facts = (
    <Row gap="md">
      <Stack centered style={styles.date}>
        <Caption weight="bold" tone="accent">
          {format(event.startAt, 'MMM').toUpperCase()}
        </Caption>
        <Text size="heading" weight="bold">
          {format(event.startAt, 'd')}
        </Text>
      </Stack>
      <Stack fill>
        <Caption weight="semibold" tone="accent">
          {POST_TYPES[event.type]}
        </Caption>
        <Text size="lead" weight="semibold">
          {event.title}
        </Text>
        <Caption>
          {dotted(
            format(event.startAt, 'EEE h:mm a'),
            event.venue,
            distanceTo(event),
          )}
        </Caption>
      </Stack>
    </Row>
  );
  return (
    <Card>
      {onOpen ? <Tap onPress={onOpen}>{facts}</Tap> : facts}
      <Row>
        <Caption
          fill>{`${rsvp.countOf('going')} going${interested ? `\n${interested} interested` : ''}`}</Caption>
        {event.startAt < Date.now() ? (
          <Caption>This event has started</Caption>
        ) : (
          (['interested', 'going'] as const).map(status => {
            const isChosen = rsvp.chosen === status;
            const isPrimary = status === (rsvp.chosen ?? 'going');
            return (
              <Button
                key={status}
                role="checkbox"
                aria-checked={isChosen}
                kind={isPrimary ? 'primary' : 'secondary'}
                icon={isChosen ? Check : undefined}
                label={upperFirst(status)}
                onPress={() => rsvp.toggle(status)}
              />
            );
          })
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 52,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
