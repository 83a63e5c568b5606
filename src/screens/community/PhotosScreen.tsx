import type {StaticScreenProps} from '@react-navigation/native';
import {clamp} from 'es-toolkit';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {
  MOST_ZOOM,
  ZoomablePhoto,
} from '../../components/community/ZoomablePhoto';
import {Screen} from '../../components/page/Screen';
import {IconButton} from '../../components/ui/Button';
import {ChevronLeft, ChevronRight, ZoomIn} from '../../components/ui/icons';
import {Row} from '../../components/ui/Layout';
import {Loaded} from '../../components/ui/States';
import {useSetParams} from '../../hooks/app/useView';
import {usePost} from '../../hooks/community/usePost';

type Params = {postId: string; photo: number};

export function PhotosScreen({route: {params}}: StaticScreenProps<Params>) {
  const setParams = useSetParams<Params>();
  const post = usePost(params.postId);
  const zoom = useSharedValue(1);
  const urls = post.data?.imageUrls ?? [];
  const photo = clamp(params.photo || 1, 1, Math.max(1, urls.length));
  const title = urls.length > 1 ? `Photo ${photo} of ${urls.length}` : 'Photo';

  function move(step: number) {
    zoom.set(1);
    setParams({photo: ((photo - 1 + step + urls.length) % urls.length) + 1});
  }
  const footer = urls.length > 1 && (
    <Row centered gap="xxl">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        onPress={() => move(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        onPress={() => move(1)}
      />
    </Row>
  );
  return (
    <Screen
      title={title}
      footer={footer}
      action={
        <IconButton
          icon={ZoomIn}
          label="Zoom"
          onPress={() =>
            zoom.set(withTiming(zoom.get() > 1 ? 1 : MOST_ZOOM / 2))
          }
        />
      }>
      <Loaded
        of={{...post, data: post.data && (urls[photo - 1] ?? null)}}
        what="photo">
        {uri => (
          <ZoomablePhoto
            key={uri}
            uri={uri}
            label={title}
            zoom={zoom}
            onSwipe={move}
          />
        )}
      </Loaded>
    </Screen>
  );
}
