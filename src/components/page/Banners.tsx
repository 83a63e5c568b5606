import {lightFormat} from 'date-fns/lightFormat';
import {StyleSheet, View} from 'react-native';
import {listInWords} from '../../../domain/text';
import {useIsOffline, useScreenUpdatedAt} from '../../hooks/app/useOffline';
import {useLeagues} from '../../hooks/sports/useLeagues';
import {space} from '../../styles/tokens';
import {dayName, timeOfDay} from '../../utils/dates';
import {Clock, WifiOff} from '../ui/icons';
import {Notice} from '../ui/Notice';

function OfflineSince() {
  const updatedAt = useScreenUpdatedAt();
  const day = dayName(updatedAt);
  const when = `${lightFormat(updatedAt, 'HH:mm')}${day === 'Today' ? '' : ` (${day})`}`;
  return (
    <View style={styles.banner}>
      <Notice
        banner
        icon={WifiOff}
        text={updatedAt ? `Offline — updated ${when}` : 'Offline'}
      />
    </View>
  );
}

export const OfflineBanner = () => (useIsOffline() ? <OfflineSince /> : null);

/** Says when the feed has stopped for a league, or without one, for any. */
export function StaleNotice({leagueId}: {leagueId?: string}) {
  const stale = (useLeagues().data ?? []).filter(
    league => league.staleSince && (leagueId ?? league.id) === league.id,
  );
  const since = stale[0]?.staleSince;
  const names = listInWords(stale.map(league => league.shortName));
  return since ? (
    <Notice
      icon={Clock}
      text={`${names} scores may be out of date. The last update was at ${timeOfDay(since)}.`}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {marginBottom: space.sm},
});
