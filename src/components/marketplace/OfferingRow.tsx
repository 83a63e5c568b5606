import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {domainOf} from '../../../domain/fields';
import type {Offering} from '../../../domain/marketplace/models';
import {tryWrite} from '../../hooks/app/toast';
import {openOutside} from '../../hooks/app/useLinks';
import {useCallServer} from '../../hooks/app/useServices';
import {refresh} from '../../services/data/cache';
import {deleteItem, showMenu} from '../sheets/menus';
import {Button, IconButton} from '../ui/Button';
import {Card} from '../ui/Card';
import {Ellipsis, PenLine} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Artwork} from '../ui/Picture';
import {Caption, Text} from '../ui/Text';
import {CATEGORY_LOOKS} from './categories';

export function OfferingRow({
  offering,
  isOwn,
}: {
  offering: Offering;
  isOwn: boolean;
}) {
  const navigation = useNavigation();
  const call = useCallServer();
  const {id: offeringId, title, externalUrl} = offering;
  const {icon, color} = CATEGORY_LOOKS[offering.category];
  const remove = () =>
    tryWrite(() =>
      call('marketplace', 'deleteOffering', {offeringId}).then(() =>
        refresh('creators'),
      ),
    );
  const manage = () =>
    showMenu(title, [
      {
        title: 'Edit',
        icon: PenLine,
        onPress: () => navigation.navigate('Offering', {offeringId}),
      },
      deleteItem(
        'offering',
        'It leaves your page. Your own store isn’t touched.',
        remove,
      ),
    ]);
  return (
    <Card>
      <Row>
        <Artwork
          uri={offering.imageUrl}
          icon={icon}
          color={color}
          style={styles.picture}
        />
        <Stack fill>
          <Text weight="semibold">{title}</Text>
          <Caption>{domainOf(externalUrl)}</Caption>
        </Stack>
        <Stack centered>
          <Button
            kind="secondary"
            label="Open"
            spokenLabel={`Open ${title}`}
            onPress={() => openOutside(externalUrl)}
          />
          {isOwn && (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${title}`}
              onPress={manage}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {width: 72, height: 72},
});
