import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {imageProblem, TOO_MANY_IMAGES} from '../../../domain/community/images';
import {useServices} from '../../hooks/app/useServices';
import {uriOf, type FormImage} from '../../services/community/uploads';
import {colors, radius, space} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {ImagePlus, X} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Field, Problem, useFieldValue} from './Field';

/** With a limit of one, a new picture replaces the old. Hidden where the app has no media store. */
export function ImagesField({label, most}: {label: string; most: number}) {
  const {device, media} = useServices();
  const [images, setImages] = useFieldValue<FormImage[]>('images');
  const [problem, setProblem] = useState<string>();
  const kept = most === 1 ? [] : images;

  async function add() {
    if (kept.length >= most) {
      return setProblem(TOO_MANY_IMAGES);
    }
    const picked = await device.pickImages(most - kept.length);
    const all = [...kept, ...picked.filter(image => !imageProblem(image))];
    setProblem(
      all.length > most
        ? TOO_MANY_IMAGES
        : picked.map(imageProblem).find(Boolean),
    );
    if (all.length > kept.length) {
      setImages(all.slice(0, most));
    }
  }

  function remove(image: FormImage) {
    setProblem(undefined);
    setImages(images.filter(other => other !== image));
  }

  return media ? (
    <Field name="images" label={label}>
      <Row wrap style={styles.tiles}>
        {images.map((image, index) => (
          <View key={uriOf(image) + index}>
            <Image source={{uri: uriOf(image)}} style={styles.tile} />
            <Tap
              label={`Remove photo ${index + 1}`}
              onPress={() => remove(image)}
              style={styles.remove}>
              <Stack centered style={styles.cross}>
                <X size={14} color={colors.primary} />
              </Stack>
            </Tap>
          </View>
        ))}
        <IconButton
          icon={ImagePlus}
          label="Add photo"
          onPress={() =>
            add().catch(() =>
              setProblem(
                'Your photos couldn’t be opened. Check Highpost’s access in Settings.',
              ),
            )
          }
          style={styles.tile}
        />
      </Row>
      <Problem text={problem} />
    </Field>
  ) : null;
}

const styles = StyleSheet.create({
  tiles: {rowGap: space.sm},
  tile: {
    width: 66,
    height: 66,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  cross: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
