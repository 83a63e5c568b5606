import {greatest, sort} from 'd3-array';
import {html} from 'hono/html';
import {surname} from '../../domain/text';
import {artName} from '../server/art';
import type {FeedEvent, FeedSeason} from './format';

const STORIES = 24;
const MOTIFS = ['court', 'hoop', 'rings'] as const;

function recapOf(season: FeedSeason, event: FeedEvent) {
  const [winner, loser] = sort(
    event.competitions[0].competitors,
    side => -Number(side.score),
  );
  const table = season
    .summary(event.id)
    ?.boxscore.players?.find(box => box.team.id === winner?.team.id)
    ?.statistics[0];
  const cell = (stats: string[], key: string) =>
    Number(stats[table?.keys.indexOf(key) ?? -1] ?? 0);
  const star = greatest(table?.athletes ?? [], row =>
    cell(row.stats, 'points'),
  );
  if (!winner || !loser || !star) {
    return undefined;
  }
  const [won, lost] = [
    winner.team.shortDisplayName,
    loser.team.shortDisplayName,
  ];
  const {displayName: name} = star.athlete;
  const points = cell(star.stats, 'points');
  const score = `${winner.score}–${loser.score}`;
  const isClose = Number(winner.score) - Number(loser.score) <= 5;
  const headlines = [
    `${surname(name)}’s ${points} points lift ${won} past ${lost}`,
    `Three takeaways from ${won} ${winner.score}, ${lost} ${loser.score}`,
    `${name} sets the tone in ${isClose ? 'a tight' : 'a comfortable'} win over ${lost}`,
    `${isClose ? 'Down to the wire' : 'Never in doubt'}: how ${won} beat ${lost}, ${score}`,
  ];
  return {
    headline: headlines[Number(event.id) % headlines.length]!,
    body: `${winner.team.displayName} beat ${loser.team.displayName} ${score}. ${name} led the way with ${points} points, ${cell(star.stats, 'rebounds')} rebounds and ${cell(star.stats, 'assists')} assists.`,
    color: winner.team.color ?? '888888',
    categories: [
      {teamId: Number(winner.team.id)},
      {teamId: Number(loser.team.id)},
      {athleteId: Number(star.athlete.id)},
    ],
  };
}

/** Invented recaps of the latest results, in the feed's news format. */
export function articlesOf(season: FeedSeason, slug: string, origin: string) {
  const finished = season.events().filter(event => event.status.type.completed);
  return sort(finished, event => -Date.parse(event.date))
    .slice(0, STORIES)
    .flatMap(event => {
      const recap = recapOf(season, event);
      return recap
        ? {
            id: Number(event.id),
            headline: recap.headline,
            source: 'Invented Wire',
            published: event.date,
            categories: recap.categories,
            images: [
              {
                url: `${origin}/media/stories/${artName(MOTIFS[Number(event.id) % MOTIFS.length]!, recap.color, Number(event.id))}`,
              },
            ],
            links: {web: {href: `${origin}/stories/${slug}/${event.id}`}},
          }
        : [];
    });
}

export function storyPage(season: FeedSeason, eventId: string) {
  const event = season.events().find(one => one.id === eventId);
  const recap = event && recapOf(season, event);
  return (
    recap &&
    html`<!doctype html>
      <meta name="viewport" content="width=device-width" />
      <title>${recap.headline}</title>
      <body
        style="max-width: 36em; margin: 3em auto; padding: 0 1em; background: #000; color: #ddd; font: 18px/1.5 system-ui">
        <p style="color: #ff7a33">Invented Wire</p>
        <h1 style="color: #fff; line-height: 1.2">${recap.headline}</h1>
        <p>${recap.body}</p>
        <p style="color: #999">This story was generated for development.</p>
      </body>`
  );
}
