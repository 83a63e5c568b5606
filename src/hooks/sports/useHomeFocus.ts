import {useMemo, useState} from 'react';
import {leagueOf} from '../../../domain/ids';
import {useFollows} from '../account/useFollows';
import {useFollowedScope} from './useFollowedScope';
import {useEveryone, useLeagues} from './useLeagues';

const EVERYTHING = {id: 'for you', shortName: 'For you'};
const TEAMS_IN_SWITCH = 12;

/** What Home is about: all that she follows, or the one team or league picked in its switch. */
export function useHomeFocus() {
  const [picked, setPicked] = useState(EVERYTHING.id);
  const follows = useFollows();
  const followedScope = useFollowedScope();
  const everyone = useEveryone(follows.targets.length > 0).data;
  const leagues = useLeagues().data ?? [];
  const named = [
    ...follows.teamIds
      .slice(0, TEAMS_IN_SWITCH)
      .flatMap(id => everyone?.teams.get(id) ?? []),
    ...leagues.filter(league => follows.ids.has(league.id)),
  ];
  const focus = follows.ids.has(picked) ? picked : EVERYTHING.id;
  const subject = useMemo(() => {
    const players = follows.playerIds.flatMap(
      id => everyone?.players.get(id) ?? [],
    );
    if (focus === EVERYTHING.id) {
      return {scope: followedScope, players, tags: follows.tags};
    }
    return {
      scope:
        focus === leagueOf(focus)
          ? {leagueIds: [focus], teamIds: []}
          : {leagueIds: [], teamIds: [focus]},
      players: players.filter(player =>
        [player.teamId, leagueOf(player.id)].includes(focus),
      ),
      tags: [focus],
    };
  }, [everyone, focus, followedScope, follows]);

  return {
    ...subject,
    followsNothing: follows.isKnown && follows.targets.length === 0,
    switcher: named.length > 0 && {
      options: Object.fromEntries(
        [EVERYTHING, ...named].map(one => [one.id, one.shortName]),
      ),
      value: focus,
      onChange: (id: string) => setPicked(id),
    },
  };
}
