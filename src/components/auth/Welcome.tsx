import {Stack} from '../ui/Layout';
import {Mark} from '../ui/Mark';
import {Text, Title} from '../ui/Text';

export const Welcome = ({title, text}: {title: string; text: string}) => (
  <Stack centered gap="sm">
    <Mark size={56} />
    <Title align="center">{title}</Title>
    <Text tone="muted" align="center">
      {text}
    </Text>
  </Stack>
);
