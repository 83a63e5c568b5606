import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {DELETED_USER} from '../../../domain/account/models';
import type {Message} from '../../../domain/chat/models';
import {dotted} from '../../../domain/text';
import {paletteOf} from '../../styles/teamColors';
import {colors, radius, space} from '../../styles/tokens';
import {ComparisonCardView, LineCardView} from '../analytics/StatCardView';
import {FanAvatar} from '../ui/Avatar';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import {QuoteBlock} from './QuoteBlock';

export const MomentPill = memo(function GameMoment({text}: {text: string}) {
  return (
    <View style={styles.momentLine}>
      <Caption
        weight="semibold"
        tone="live"
        align="center"
        style={styles.moment}>
        {text}
      </Caption>
    </View>
  );
});

export const OwnBubble = ({children}: {children: ReactNode}) => (
  <View style={[styles.line, styles.ownLine]}>
    <View style={[styles.bubble, styles.own]}>{children}</View>
  </View>
);

/** The text and its clock are separate, so right-to-left text cannot pull the clock around. */
export const Words = ({text, aside}: {text: string; aside: string}) => (
  <View style={styles.words}>
    {text ? (
      <Text size="lead" style={styles.text}>
        {text}
      </Text>
    ) : null}
    {aside ? <Caption tabular>{aside}</Caption> : null}
  </View>
);

interface BubbleProps {
  message: Message;
  season: string;
  isOwn: boolean;
  /** Her own message, from a moment that her stream has not reached: its clock and card would give that away. */
  isAhead: boolean;
  isQuoteUnwanted: boolean;
  isHighlighted: boolean;
  onMenu(message: Message): void;
  onQuote(id: string): void;
}

export const Bubble = memo(function FanMessage({
  message,
  season,
  isOwn,
  isAhead,
  isQuoteUnwanted,
  isHighlighted,
  onMenu,
  onQuote,
}: BubbleProps) {
  const {author, quote, card, text} = message;
  const handle = author?.handle ?? DELETED_USER;
  const longPress = useLongPressGesture({
    runOnJS: true,
    minDuration: 400,
    onActivate: () => onMenu(message),
  });
  const facts = dotted(
    author?.team?.abbreviation,
    author?.role === 'moderator' && 'Moderator',
    message.gameClock,
  );
  const byline = !isOwn && (
    <Caption lines={1}>
      <Caption
        weight="semibold"
        color={paletteOf(author?.team?.color ?? colors.body).bright}>
        {handle}
      </Caption>
      {facts && ` · ${facts}`}
    </Caption>
  );
  const hasInserts = Boolean(quote || card);

  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      {!isOwn && <FanAvatar fan={author} size={32} />}
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View
          style={[
            styles.bubble,
            isOwn && styles.own,
            card && styles.wide,
            isHighlighted && styles.highlighted,
          ]}>
          {hasInserts && byline}
          {quote && (
            <Tap
              label="Go to the quoted message"
              onPress={() => onQuote(quote.id)}>
              <QuoteBlock quote={quote} veiled={isQuoteUnwanted} />
            </Tap>
          )}
          {card?.kind === 'comparison' && (
            <ComparisonCardView compact card={card} />
          )}
          {card?.kind === 'line' &&
            (isAhead ? (
              <Caption>Your card shows when your stream catches up.</Caption>
            ) : (
              <LineCardView card={card} season={season} />
            ))}
          <Tap
            label={`${handle}: ${text || 'shared a card'}`}
            accessibilityHint="Opens reply, copy and report"
            onPress={() => onMenu(message)}
            style={styles.body}>
            {!hasInserts && byline}
            <Words
              text={text}
              aside={isOwn && !isAhead ? message.gameClock : ''}
            />
          </Tap>
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  ownLine: {justifyContent: 'flex-end'},
  bubble: {
    maxWidth: '80%',
    minHeight: 44,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  own: {backgroundColor: colors.accentWash},
  wide: {width: '80%'},
  highlighted: {
    outlineWidth: 2,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
  },
  // Reaches into the bubble's padding, so that a one-line message is still a full target.
  body: {marginVertical: -space.sm, paddingVertical: space.sm},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  text: {flexShrink: 1},
  momentLine: {alignItems: 'center', paddingVertical: space.sm},
  moment: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.liveWash,
    overflow: 'hidden',
  },
});
