import {kebabCase} from 'es-toolkit';
import type {Category} from '../../domain/marketplace/models';
import {dispatch as marketplace} from '../../functions/src/marketplace/actions';
import type {Server} from '../../functions/src/shared/server';
import type {Motif} from '../server/art';
import {actingAs} from './acting';
import {TEST_LOGINS} from './logins';

type Sketch = [
  handle: string,
  displayName: string,
  category: Category,
  motif: Motif,
  color: string,
  bio: string,
  offerings: string[],
];

// One with no offerings is left waiting for a moderator.
// prettier-ignore
const CREATORS: Sketch[] = [
  [TEST_LOGINS.Creator, 'Baseline Threads', 'merch', 'jersey', '#e8682a', 'Small-batch tees and practice jerseys, cut for women and printed by hand.', ['Reversible practice jersey', 'Summer league tank', 'Road warm-up top']],
  ['dime_dropper', 'Extra Pass Radio', 'podcast', 'sound', '#3b8fd9', 'Two former walk-ons talk through the week, with no jargon left unexplained.', ['The weekly show', 'Rookie school: start here']],
  ['high_arc', 'Hardwood Prints', 'art', 'court', '#9a4fd0', 'Screen prints of courts, arcs and the shots we still talk about.', ['Half court, in violet', 'Buzzer beater', 'The high post']],
  ['coach_tape', 'Film Room Weekly', 'content', 'film', '#1f9d6b', 'One play a week, slowed down until you can’t unsee it.', ['Reading the pick and roll', 'Why the zone came back']],
  ['swish_kay', 'Net Cord Studio', 'art', 'hoop', '#d6455d', 'Playground hoops from forty cities, drawn one at a time.', ['City hoops poster', 'Postcard set']],
  ['hoop_stats_hal', 'The Four Factors', 'content', 'rings', '#c9a227', 'A Sunday newsletter: one chart, three paragraphs, no hot takes.', ['Subscribe for free']],
  ['floater_flo', 'Floater Pins', 'merch', 'rings', '#22b3c9', 'Enamel pins for every position, the sixth player included.', []],
];

export async function seedCreators(server: Server): Promise<void> {
  await Promise.all(
    CREATORS.map(
      async (
        [handle, displayName, category, motif, color, bio, offerings],
        index,
      ) => {
        const creator = actingAs(server, handle, 6 + index * 20);
        const link = `https://${kebabCase(displayName)}.example.com`;
        await creator.does(marketplace, 'apply', {
          displayName,
          category,
          link,
          bio: `${bio} (An invented creator.)`,
        });
        if (offerings.length > 0) {
          await actingAs(server, TEST_LOGINS.Moderator, 5 + index * 20).does(
            marketplace,
            'approve',
            {creatorId: creator.uid, appliedAt: creator.at},
          );
        }
        for (const [place, title] of offerings.entries()) {
          await actingAs(server, handle, 4 - place).does(
            marketplace,
            'saveOffering',
            {
              title,
              category,
              externalUrl: `${link}/${kebabCase(title)}`,
              imageUrl: creator.picture(
                motif,
                [color, '#3b6fb5', '#2f8f7b'][place]!,
                place + 1,
              ),
            },
          );
        }
      },
    ),
  );
}
