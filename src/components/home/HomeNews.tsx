import {useNavigation} from '@react-navigation/native';
import {useRead} from '../../hooks/app/useRead';
import {newsPages} from '../../services/sports/news';
import {StoryRow} from '../news/StoryRow';
import {Section} from '../ui/Card';
import {Stack} from '../ui/Layout';
import {Loaded} from '../ui/States';
import {Text} from '../ui/Text';

const STORIES = 4;

export function HomeNews({tags}: {tags: string[]}) {
  const navigation = useNavigation();
  const stories = useRead(newsPages(tags.length ? tags : undefined, STORIES)());
  return (
    <Section
      title={tags.length ? 'News for you' : 'Around the league'}
      action={{label: 'All news', onPress: () => navigation.navigate('News')}}>
      <Loaded of={stories} rows={2}>
        {all =>
          all.length ? (
            <Stack>
              {all.map(story => (
                <StoryRow key={story.id} story={story} />
              ))}
            </Stack>
          ) : (
            <Text tone="muted">No stories here yet. Try All news.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
