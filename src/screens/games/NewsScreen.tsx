import {useState} from 'react';
import {StoryRow} from '../../components/news/StoryRow';
import {ListPage} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {Newspaper} from '../../components/ui/icons';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {Empty} from '../../components/ui/States';
import {useFollows} from '../../hooks/account/useFollows';
import {usePages} from '../../hooks/app/usePages';
import {newsPages} from '../../services/sports/news';

export function NewsScreen() {
  const [view, setView] = useState<'all' | 'following'>('all');
  const {tags} = useFollows();
  const stories = usePages(newsPages(view === 'all' ? undefined : tags));
  return (
    <Screen title="News">
      <ListPage
        of={stories}
        header={
          tags.length > 0 && (
            <PillSwitch
              options={{all: 'All', following: 'Following'}}
              value={view}
              onChange={setView}
            />
          )
        }
        empty={
          <Empty
            icon={Newspaper}
            title="No stories yet"
            text="They arrive through the day. Pull down to check again."
          />
        }
        renderRow={story => <StoryRow story={story} />}
      />
    </Screen>
  );
}
