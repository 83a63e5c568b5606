import type {StaticScreenProps} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {isDay, localDay, type Day} from '../../../domain/sports/days';
import {MINUTE} from '../../../domain/time';
import {DayOfGames} from '../../components/games/DayOfGames';
import {TabScreen} from '../../components/page/Screen';
import {
  StandingsView,
  type StandingsChoice,
} from '../../components/standings/StandingsView';
import {Stack} from '../../components/ui/Layout';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {useNow} from '../../hooks/app/useNow';
import {useSetParams, useView} from '../../hooks/app/useView';
import {space} from '../../styles/tokens';

const TITLES = {schedule: 'Games', standings: 'Standings'};

type Params = StandingsChoice & {view?: keyof typeof TITLES; day?: Day};

export function ScheduleScreen({
  route: {params = {}},
}: StaticScreenProps<Params | undefined>) {
  const switcher = useView(TITLES);
  const setParams = useSetParams<Params>();
  const today = localDay(useNow(MINUTE));
  const showDay = useCallback((day: Day) => setParams({day}), [setParams]);
  return (
    <TabScreen>
      <Stack inset style={styles.switch}>
        <PillSwitch {...switcher} />
      </Stack>
      {switcher.value === 'standings' ? (
        <StandingsView chosen={params} onChoose={setParams} />
      ) : (
        <DayOfGames
          day={params.day && isDay(params.day) ? params.day : today}
          onDayChange={showDay}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  switch: {marginBottom: space.xs},
});
