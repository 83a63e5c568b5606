import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {domainOf} from '../../../../domain/fields';
import {leagueScopedId} from '../../../../domain/ids';
import type {NewsItem} from '../../../../domain/sports/models';
import {
  feedId,
  instant,
  optional,
  parseEach,
  parseWhole,
  webAddress,
  type Parsing,
} from './shapes';

const articleShape = z.object({
  id: feedId,
  headline: z.string().trim().min(1),
  published: instant,
  source: optional(z.string().min(1)),
  links: z.object({web: z.object({href: webAddress})}),
  images: optional(z.array(z.object({url: webAddress}))),
  categories: optional(
    z.array(z.object({teamId: optional(feedId), athleteId: optional(feedId)})),
  ),
});

export function parseNews(json: unknown, parsing: Parsing): NewsItem[] {
  const {leagueId} = parsing;
  const {articles} = parseWhole(
    z.object({articles: z.array(z.unknown())}),
    json,
  );
  return parseEach(articleShape, articles, 'story', parsing).map(article => {
    const tagged = (article.categories ?? []).flatMap(
      tag => tag.athleteId ?? tag.teamId ?? [],
    );
    return {
      id: leagueScopedId(leagueId, article.id),
      headline: article.headline,
      source: article.source ?? domainOf(article.links.web.href),
      url: article.links.web.href,
      imageUrl: article.images?.[0]?.url ?? null,
      publishedAt: article.published,
      tags: [leagueId, ...uniq(tagged).map(id => leagueScopedId(leagueId, id))],
    };
  });
}
