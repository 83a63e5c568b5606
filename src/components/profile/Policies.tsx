import {Stack} from '../ui/Layout';
import {Text} from '../ui/Text';

type Point = readonly [heading: string, text: string];

export const COMMUNITY_RULES: Point[] = [
  [
    'Talk about the game',
    'Argue about plays, coaches and calls all you like. Leave out anyone’s body, race, gender, sexuality or faith.',
  ],
  [
    'No harassment or hate',
    'That goes for players, officials and other fans. Threats and slurs lead to a ban.',
  ],
  ['Welcome newcomers', 'Everyone had a first season. Answer the question.'],
  [
    'Keep it safe',
    'No sexual content, spam or scams, and nobody’s private details. Hold events in public places.',
  ],
  [
    'Report, don’t pile on',
    'Report or block from the menu on any post, comment or message. Moderators can hide, mute and ban.',
  ],
];

export const PRIVACY: Point[] = [
  [
    'What everyone can see',
    'Your handle, photo, role and chosen team, and what you post, comment or say in chat, with the pin of any event you host.',
  ],
  [
    'What other fans can’t see',
    'Your e-mail address, follows, blocks, notification settings, and which posts you reacted or RSVPed to.',
  ],
  [
    'What moderators can see',
    'Reports, with who sent them and a copy of what was reported, and creator applications.',
  ],
  [
    'Your location',
    'With your permission, distances are worked out on your phone, and we look up events in your wider area. Your position is stored only if you pin an event there.',
  ],
  [
    'Where it’s kept',
    'In Google’s Firebase. We show no ads, track you nowhere else and sell nothing about you.',
  ],
  [
    'Leaving',
    'Delete your account in Profile at any time. You choose whether your words stay without your name or are erased.',
  ],
];

export const Points = ({points}: {points: Point[]}) => (
  <Stack gap="lg">
    {points.map(([heading, text]) => (
      <Stack key={heading} gap="xs">
        <Text weight="semibold">{heading}</Text>
        <Text tone="muted">{text}</Text>
      </Stack>
    ))}
  </Stack>
);
