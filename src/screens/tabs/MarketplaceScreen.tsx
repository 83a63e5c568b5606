import type {StaticScreenProps} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {CATEGORIES, type Category} from '../../../domain/marketplace/models';
import {CATEGORY_CHOICES} from '../../components/marketplace/categories';
import {CreatorTile} from '../../components/marketplace/CreatorTile';
import {OwnCreatorCard} from '../../components/marketplace/OwnCreatorCard';
import {ListPage} from '../../components/page/Page';
import {TabScreen} from '../../components/page/Screen';
import {ChipChoices, ChipRow} from '../../components/ui/Chip';
import {Store} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {Empty} from '../../components/ui/States';
import {Heading} from '../../components/ui/Text';
import {usePages} from '../../hooks/app/usePages';
import {useSetParams} from '../../hooks/app/useView';
import {creatorPages} from '../../services/marketplace/creators';
import {space} from '../../styles/tokens';

type Params = {category?: Category};

export function MarketplaceScreen({
  route: {params},
}: StaticScreenProps<Params | undefined>) {
  const setParams = useSetParams<Params>();
  const category = CATEGORIES.find(one => one === params?.category);
  return (
    <TabScreen>
      <Stack inset>
        <Heading size="heading" weight="bold">
          Made by fans of the game
        </Heading>
        <ChipRow>
          <ChipChoices
            choices={[{value: undefined, label: 'All'}, ...CATEGORY_CHOICES]}
            value={category}
            onChange={picked => setParams({category: picked})}
          />
        </ChipRow>
      </Stack>
      <ListPage
        of={usePages(creatorPages(category))}
        numColumns={2}
        startsOverOn={category}
        renderRow={creator => <CreatorTile creator={creator} />}
        empty={
          <Empty
            icon={Store}
            title="No creators here yet"
            text="You could be the first."
          />
        }
        footer={
          <Stack style={styles.footer}>
            <OwnCreatorCard />
          </Stack>
        }
        contentContainerStyle={styles.grid}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: space.sm},
  footer: {padding: space.xs, paddingBottom: space.xl},
});
