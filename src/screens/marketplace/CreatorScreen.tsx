import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {domainOf} from '../../../domain/fields';
import {CATEGORY_LOOKS} from '../../components/marketplace/categories';
import {OfferingRow} from '../../components/marketplace/OfferingRow';
import {declineCreator} from '../../components/moderation/Applications';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {ShareButton} from '../../components/page/ShareButton';
import {Button} from '../../components/ui/Button';
import {Section} from '../../components/ui/Card';
import {ExternalLink, Plus} from '../../components/ui/icons';
import {Row, Stack} from '../../components/ui/Layout';
import {Artwork} from '../../components/ui/Picture';
import {Loaded} from '../../components/ui/States';
import {Caption, Text, Title} from '../../components/ui/Text';
import {useViewer} from '../../hooks/account/useViewer';
import {openOutside} from '../../hooks/app/useLinks';
import {useRead} from '../../hooks/app/useRead';
import {creatorRead, offeringsRead} from '../../services/marketplace/creators';

export function CreatorScreen({
  route: {params},
}: StaticScreenProps<{creatorId: string}>) {
  const navigation = useNavigation();
  const {uid, isModerator} = useViewer();
  const stored = useRead(creatorRead(params.creatorId), {live: true});
  const offerings = useRead(stored.data && offeringsRead(params.creatorId), {
    live: true,
  });
  const isOwn = uid === params.creatorId;
  const {label, icon, color} = CATEGORY_LOOKS[stored.data?.category ?? 'merch'];
  return (
    <Screen
      tint={stored.data ? color : undefined}
      action={stored.data && <ShareButton title={stored.data.displayName} />}>
      <Page>
        <Loaded of={stored} what="creator">
          {creator => (
            <>
              <Row gap="md">
                <Artwork
                  uri={creator.coverUrl}
                  icon={icon}
                  color={color}
                  style={styles.cover}
                />
                <Stack fill>
                  <Title>{creator.displayName}</Title>
                  <Text tone="body">{`${label} · ${domainOf(creator.link)}`}</Text>
                </Stack>
              </Row>
              <Text size="lead" tone="body">
                {creator.bio}
              </Text>
              <Row>
                <Button
                  fill
                  icon={ExternalLink}
                  label="Open"
                  spokenLabel={`Open ${domainOf(creator.link)}`}
                  onPress={() => openOutside(creator.link)}
                />
                {isOwn && (
                  <Button
                    fill
                    kind="secondary"
                    label="Edit page"
                    onPress={() => navigation.navigate('CreatorApplication')}
                  />
                )}
                {isModerator && !isOwn && (
                  <Button
                    fill
                    kind="danger"
                    label="Unlist"
                    onPress={() => declineCreator(creator)}
                  />
                )}
              </Row>
              <Section title="Offerings">
                <Loaded of={offerings} rows={2}>
                  {all =>
                    all.length ? (
                      all.map(offering => (
                        <OfferingRow
                          key={offering.id}
                          offering={offering}
                          isOwn={isOwn}
                        />
                      ))
                    ) : (
                      <Text tone="muted">Nothing is listed yet.</Text>
                    )
                  }
                </Loaded>
                {isOwn && creator.status === 'approved' && (
                  <Button
                    kind="secondary"
                    icon={Plus}
                    label="Add an offering"
                    onPress={() => navigation.navigate('Offering')}
                  />
                )}
              </Section>
              <Caption align="center">
                Links open the creator’s own site. Highpost takes no payments.
              </Caption>
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {width: 76, height: 76},
});
