import {useState} from 'react';
import type {Place} from '../../../domain/community/places';
import {MAX_CHARACTERS} from '../../../domain/limits';
import {useServices} from '../../hooks/app/useServices';
import {useWhereabouts} from '../../hooks/community/useWhereabouts';
import {Field, Problem, TextField, useFieldValue} from '../forms/Field';
import {GameField} from '../forms/GameField';
import {askFirst} from '../sheets/menus';
import {Button} from '../ui/Button';
import {LocateFixed} from '../ui/icons';
import {Caption} from '../ui/Text';
import {MapFrame, TOWN_ZOOM} from './MapFrame';

const WHOLE_COUNTRY = {centre: {lat: 39, lng: -96}, zoom: 2};

function PlaceField() {
  const {device} = useServices();
  const {place: whereabouts, ask} = useWhereabouts();
  const [place, setPlace] = useFieldValue<Place | null>('place');
  // Set when the map should move; a tap moves only the pin.
  const [focus, setFocus] = useState(place);
  const [problem, setProblem] = useState<string>();
  const centre = focus ?? whereabouts;

  async function pinHerPosition() {
    setProblem(undefined);
    if (!(await ask())) {
      return setProblem('Location is off for Highpost. Tap the map instead.');
    }
    const here = await device.location.currentPlace();
    askFirst({
      title: 'Publish where you are?',
      text: 'Anyone can see an event’s pin. If this is your home, tap a public place on the map instead.',
      kind: 'primary',
      confirmLabel: 'Use this place',
      onConfirm() {
        setPlace(here);
        setFocus(here);
      },
    });
  }

  return (
    <Field
      name="place"
      label="Place"
      note={<Caption>{place ? 'Pinned' : 'Tap the map'}</Caption>}>
      <MapFrame
        label="Map: tap to set the place"
        {...(centre ? {centre, zoom: TOWN_ZOOM} : WHOLE_COUNTRY)}
        pin={place}
        onPick={setPlace}
      />
      <Button
        kind="secondary"
        icon={LocateFixed}
        label="Use my position"
        onPress={() =>
          pinHerPosition().catch(() =>
            setProblem('We couldn’t find you. Tap the map instead.'),
          )
        }
      />
      <Problem text={problem} />
    </Field>
  );
}

export function EventFields({linksGame}: {linksGame: boolean}) {
  const {DateTimeInput} = useServices().device;
  const [startAt, setStartAt] = useFieldValue<number>('startAt');
  return (
    <>
      <TextField name="title" label="Title" most={MAX_CHARACTERS.title} />
      {linksGame && (
        <GameField
          optional
          label="Game (optional)"
          onPick={game => !game.timeTba && setStartAt(game.tipoffAt)}
        />
      )}
      <Field name="startAt" label="Start time">
        <DateTimeInput
          label="Start time"
          value={new Date(startAt)}
          onChange={date => setStartAt(date.getTime())}
        />
      </Field>
      <TextField name="venue" label="Venue" most={MAX_CHARACTERS.venue} />
      <PlaceField />
    </>
  );
}
